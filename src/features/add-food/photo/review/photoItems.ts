import {
  type AnalyzedItem,
  calculateNutrients,
  calculateServings,
  createPhotoFoodId,
  CUSTOM_FOOD_KCAL_LIMITS,
  type Food,
  foodSchema,
  type FoodServing,
  MIN_UNFLAGGED_CONFIDENCE,
  roundToDigits,
  scaleNutrients,
  toPhotoFood,
  TYPED_MACRO_LIMITS,
} from '@sorrel/domain';
import { z } from 'zod';

import type { PhotoItem } from '../pending/pendingPhoto';

const NUTRIENT_NAMES = ['kcal', 'protein', 'carbs', 'fat'] as const;
const macroSchema = z.number().min(TYPED_MACRO_LIMITS.min).max(TYPED_MACRO_LIMITS.max).nullable();

/** An item's name, and its nutrients for the amount on the plate. A blank macro is zero. */
export const itemFieldsSchema = z.object({
  name: foodSchema.shape.name,
  kcal: z.number().min(CUSTOM_FOOD_KCAL_LIMITS.min).max(CUSTOM_FOOD_KCAL_LIMITS.max),
  protein: macroSchema,
  carbs: macroSchema,
  fat: macroSchema,
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export function toPhotoItem(item: AnalyzedItem, itemIndex: number): PhotoItem {
  return {
    id: String(itemIndex),
    food: toPhotoFood(item),
    amount: { unit: 'g', quantity: Math.round(item.grams) },
    aiConfidence: item.confidence,
    isFlagged: item.confidence < MIN_UNFLAGGED_CONFIDENCE,
  };
}

export function toItemFields({ food, amount }: FoodServing): ItemFields {
  const { kcal, protein, carbs, fat } = calculateNutrients(food, amount);
  return {
    name: food.name,
    kcal: Math.round(kcal),
    protein: roundToDigits(protein, 1),
    carbs: roundToDigits(carbs, 1),
    fat: roundToDigits(fat, 1),
  };
}

/** An edited food gets an id of its own, so that it never passes for the catalog's. */
export function applyItemFields({ food, amount }: FoodServing, fields: ItemFields): Food {
  const previousFields = toItemFields({ food, amount });
  const hasSameNutrients = NUTRIENT_NAMES.every((name) => fields[name] === previousFields[name]);
  if (hasSameNutrients && fields.name === food.name) return food;

  const { name, kcal, protein, carbs, fat } = fields;
  const typedNutrients = { kcal, protein: protein ?? 0, carbs: carbs ?? 0, fat: fat ?? 0 };
  return {
    id: createPhotoFoodId(name),
    name,
    source: 'ai',
    nutrients: hasSameNutrients
      ? food.nutrients
      : scaleNutrients(typedNutrients, 1 / calculateServings(food, amount)),
    servingG: food.servingG,
    basis: food.basis,
    portions: food.portions,
    illustration: name === food.name ? food.illustration : undefined,
  };
}
