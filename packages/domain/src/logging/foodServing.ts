import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import {
  calculateNutrients,
  type Food,
  type FoodAmount,
  foodAmountSchema,
  foodSchema,
  getDefaultAmount,
  type FoodNutrients,
  sumKnownNutrients,
} from '../foods';

const FAVORITE_ID_NAMESPACE = '6f1d3c0a-52b7-4e8e-9a41-0c7d2b9e5f13';

/** A food with an amount of it. */
export const foodServingSchema = z.object({ food: foodSchema, amount: foodAmountSchema });
export type FoodServing = z.infer<typeof foodServingSchema>;

export function sumServingNutrients(servings: readonly FoodServing[]): FoodNutrients {
  return sumKnownNutrients(servings.map(({ food, amount }) => calculateNutrients(food, amount)));
}

/** Applies an amount that was entered for another food, or for an earlier version of `food`. */
export function adaptAmount(food: Food, amount: FoodAmount): FoodAmount {
  if (amount.unit === 'serving') return amount;
  if (amount.unit !== 'portion')
    return food.servingG === undefined ? getDefaultAmount(food) : amount;
  if (food.servingG === undefined) return { unit: 'serving', quantity: amount.quantity };
  const portion = food.portions.find(({ label }) => label === amount.portion.label);
  return portion ? { ...amount, portion } : getDefaultAmount(food);
}

/** The id is derived from the food, so that two phones cannot save one favourite twice. */
export function getFavoriteRecordId(food: Food): string {
  return createNameBasedUuid(food.id, FAVORITE_ID_NAMESPACE);
}
