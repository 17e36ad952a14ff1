import { z } from 'zod';

export const CUISINES = [
  'american',
  'mexican',
  'italian',
  'mediterranean',
  'middle_eastern',
  'indian',
  'chinese',
  'japanese',
  'korean',
  'southeast_asian',
  'west_african',
  'latin_american',
] as const;

export const cuisineSchema = z.enum(CUISINES);
export type Cuisine = z.infer<typeof cuisineSchema>;
