import {
  type AnalyzedItem,
  calculateNutrients,
  calculateServings,
  createPhotoFoodId,
  customFoodFieldsSchema,
  type Food,
  foodSchema,
  type FoodServing,
  getDefaultAmount,
  MIN_UNFLAGGED_CONFIDENCE,
  roundToDigits,
  scaleNutrients,
  toPhotoFood,
  toTypedNutrients,
  typedMacroSchema,
} from '@sorrel/domain';
import { z } from 'zod';

import type { DraftItem } from '@/components/food';

import type { PhotoItem } from '../pending/pendingPhoto';

const NUTRIENT_NAMES = ['kcal', 'protein', 'carbs', 'fat'] as const;

/** An item's name, and its nutrients for the amount on the plate. A blank macro is unknown. */
export const itemFieldsSchema = z.object({
  name: foodSchema.shape.name,
  kcal: customFoodFieldsSchema.shape.kcal,
  protein: typedMacroSchema,
  carbs: typedMacroSchema,
  fat: typedMacroSchema,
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

export function toCarriedItem({ id, food, amount }: DraftItem): PhotoItem {
  return { id, food, amount: amount ?? getDefaultAmount(food) };
}

function toMacroField(grams: number | undefined): number | null {
  return grams === undefined ? null : roundToDigits(grams, 1);
}

export function toItemFields({ food, amount }: FoodServing): ItemFields {
  const { kcal, protein, carbs, fat } = calculateNutrients(food, amount);
  return {
    name: food.name,
    kcal: Math.round(kcal),
    protein: toMacroField(protein),
    carbs: toMacroField(carbs),
    fat: toMacroField(fat),
  };
}

/** An edited food gets an id of its own, so that it never passes for the catalog's. */
export function applyItemFields({ food, amount }: FoodServing, fields: ItemFields): Food {
  const previousFields = toItemFields({ food, amount });
  const hasSameNutrients = NUTRIENT_NAMES.every((name) => fields[name] === previousFields[name]);
  if (hasSameNutrients && fields.name === food.name) return food;

  const { name } = fields;
  return {
    id: createPhotoFoodId(name),
    name,
    source: 'ai',
    nutrients: hasSameNutrients
      ? food.nutrients
      : scaleNutrients(toTypedNutrients(fields), 1 / calculateServings(food, amount)),
    servingG: food.servingG,
    basis: food.basis,
    portions: food.portions,
    illustration: name === food.name ? food.illustration : undefined,
  };
}
