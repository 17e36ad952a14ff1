import { z } from 'zod';

export const RESTRICTIONS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'halal',
  'kosher',
  'jain',
  'no_beef',
  'no_pork',
  'gluten_free',
  'dairy_free',
  'nut_free',
  'egg_free',
  'shellfish_free',
  'soy_free',
] as const;

export const restrictionSchema = z.enum(RESTRICTIONS);
export type Restriction = z.infer<typeof restrictionSchema>;
