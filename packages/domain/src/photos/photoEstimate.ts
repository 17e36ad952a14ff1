import { z } from 'zod';

import {
  capitalizeName,
  type Food,
  FOOD_GRAMS_LIMITS,
  type Nutrients,
  REFERENCE_GRAMS,
  scaleNutrients,
} from '../foods';

export const MAX_DAILY_PHOTO_ANALYSES = 30;
export const MAX_PHOTO_ITEM_COUNT = 20;
/** An item with a lower confidence is flagged for the member to check. */
export const MIN_UNFLAGGED_CONFIDENCE = 0.5;

const MAX_PHOTO_ITEM_NAME_LENGTH = 80;
/** Pure fat has 9 kcal per gram, and no food has more. */
const MAX_KCAL_PER_GRAM = 9;
/** Allows for a model that rounds each number separately. */
const ROUNDING_FACTOR = 1.1;

export const photoRecipientSchema = z.string().min(1).max(200);

/** The member's permission to send meal photos to `recipient`. Revoking deletes the record. */
export const photoConsentSchema = z.object({ recipient: photoRecipientSchema });

const nonNegativeSchema = z.number().min(0);

/** One food in a photo. The nutrients are those of `grams`. */
export const estimatedItemSchema = z
  .object({
    name: z.string().trim().min(1).max(MAX_PHOTO_ITEM_NAME_LENGTH),
    grams: nonNegativeSchema.max(FOOD_GRAMS_LIMITS.max),
    kcal: nonNegativeSchema,
    protein: nonNegativeSchema,
    fat: nonNegativeSchema,
    carbs: nonNegativeSchema,
    confidence: nonNegativeSchema.max(1),
  })
  .refine(({ grams, kcal }) => kcal <= (grams + 1) * MAX_KCAL_PER_GRAM * ROUNDING_FACTOR, {
    path: ['kcal'],
    error: 'kcal exceeds that of the same grams of pure fat',
  })
  .refine(
    ({ grams, protein, fat, carbs }) => protein + fat + carbs <= (grams + 1) * ROUNDING_FACTOR,
    {
      path: ['grams'],
      error: 'protein + fat + carbs exceeds grams',
    },
  );
export type EstimatedItem = z.infer<typeof estimatedItemSchema>;

export interface AnalyzedItem extends EstimatedItem {
  /** The source of the nutrients, when they come from the catalog. */
  catalogFood?: Food;
}

/** The id depends only on the name, so that a later photo finds the member's usual portion. */
export function createPhotoFoodId(name: string): string {
  return `ai:${name.toLowerCase().slice(0, MAX_PHOTO_ITEM_NAME_LENGTH)}`;
}

export function toPhotoFood({ catalogFood, name, grams, ...item }: AnalyzedItem): Food {
  const displayName = capitalizeName(name);
  if (catalogFood) return { ...catalogFood, name: displayName };
  const { kcal, protein, fat, carbs }: Nutrients = item;
  return {
    id: createPhotoFoodId(name),
    name: displayName,
    source: 'ai',
    nutrients: scaleNutrients({ kcal, protein, fat, carbs }, REFERENCE_GRAMS / grams),
    servingG: REFERENCE_GRAMS,
    portions: [],
  };
}
