import { z } from 'zod';

import { foodNutrientsSchema } from './nutrients';

export const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_BRAND_LENGTH = 120;
export const MAX_PORTION_COUNT = 12;

export const gtin14Schema = z.string().regex(/^\d{14}$/);

/** One household measure. `label` is singular and has no leading count: "slice", "cup, chopped". */
export const portionSchema = z.object({
  label: z.string().min(1).max(80),
  grams: z.number().positive().max(10_000),
});
export type Portion = z.infer<typeof portionSchema>;

export const foodSourceSchema = z.enum([
  'generic',
  'dish',
  'custom',
  'restaurant',
  'barcode',
  'ai',
  'recipe',
  'quick',
]);
export type FoodSource = z.infer<typeof foodSourceSchema>;

/** Anything that can be logged. A diary entry stores a copy of it. */
export const foodSchema = z.object({
  id: z.string().min(1).max(128),
  name: z.string().trim().min(1).max(MAX_FOOD_NAME_LENGTH),
  source: foodSourceSchema,
  brand: z.string().trim().max(MAX_BRAND_LENGTH).optional(),
  barcode: gtin14Schema.optional(),
  /** Nutrients of one serving. */
  nutrients: foodNutrientsSchema,
  /** Size of one serving; absent when the publisher gives none. Generic foods use 100. */
  servingG: z.number().positive().max(10_000).optional(),
  /** `ml` when `servingG` and `portions[].grams` are millilitres; absent means grams. */
  basis: z.literal('ml').optional(),
  /** Household measures, the default first. Empty when `servingG` is absent. */
  portions: z.array(portionSchema).max(MAX_PORTION_COUNT),
  /** An `IllustrationId`. It is a string so that ids from a later release still parse. */
  illustration: z.string().max(40).optional(),
});
export type Food = z.infer<typeof foodSchema>;
