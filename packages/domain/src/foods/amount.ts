import { z } from 'zod';

import { type Food, portionSchema } from './food';
import { type FoodNutrients, scaleNutrients } from './nutrients';

export const GRAMS_PER_OUNCE = 28.349523125;
export const OUNCES_PER_POUND = 16;
/** The quantity that composition tables state nutrients for. */
export const REFERENCE_GRAMS = 100;
export const SERVING_LIMITS = { min: 0.1, max: 20 } as const;
export const FOOD_GRAMS_LIMITS = { min: 1, max: 5000 } as const;

const countSchema = z.number().min(SERVING_LIMITS.min).max(SERVING_LIMITS.max);

/** An amount as the member entered it. `g` means millilitres for a food whose `basis` is `ml`. */
export const foodAmountSchema = z.discriminatedUnion('unit', [
  z.object({
    unit: z.literal('g'),
    quantity: z.number().min(FOOD_GRAMS_LIMITS.min).max(FOOD_GRAMS_LIMITS.max),
  }),
  z.object({
    unit: z.literal('oz'),
    quantity: z
      .number()
      .min(FOOD_GRAMS_LIMITS.min / GRAMS_PER_OUNCE)
      .max(FOOD_GRAMS_LIMITS.max / GRAMS_PER_OUNCE),
  }),
  z.object({ unit: z.literal('serving'), quantity: countSchema }),
  z.object({ unit: z.literal('portion'), quantity: countSchema, portion: portionSchema }),
]);
export type FoodAmount = z.infer<typeof foodAmountSchema>;

/** Returns `undefined` for servings of a food without `servingG`. */
export function calculateGrams(food: Food, amount: FoodAmount): number | undefined {
  switch (amount.unit) {
    case 'g':
      return amount.quantity;
    case 'oz':
      return amount.quantity * GRAMS_PER_OUNCE;
    case 'portion':
      return amount.quantity * amount.portion.grams;
    case 'serving':
      return food.servingG === undefined ? undefined : amount.quantity * food.servingG;
  }
}

export function calculateServings(food: Food, amount: FoodAmount): number {
  if (amount.unit === 'serving') return amount.quantity;
  const grams = calculateGrams(food, amount);
  if (grams === undefined || food.servingG === undefined) {
    throw new Error(
      `amount.unit must be "serving" for a food without servingG, received "${amount.unit}"`,
    );
  }
  return grams / food.servingG;
}

export function calculateNutrients(food: Food, amount: FoodAmount): FoodNutrients {
  return scaleNutrients(food.nutrients, calculateServings(food, amount));
}

/** Returns one default portion, else the serving size in grams, else one serving. */
export function getDefaultAmount(food: Food): FoodAmount {
  const [portion] = food.portions;
  if (portion) return { unit: 'portion', quantity: 1, portion };
  if (food.servingG !== undefined) return { unit: 'g', quantity: food.servingG };
  return { unit: 'serving', quantity: 1 };
}
