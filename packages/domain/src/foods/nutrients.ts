import { z } from 'zod';

const nutrientValueSchema = z.number().min(0).max(1_000_000);

/** Values are grams unless the name states a unit. An absent optional value is unknown, not zero. */
export const nutrientsSchema = z.object({
  kcal: nutrientValueSchema,
  protein: nutrientValueSchema,
  fat: nutrientValueSchema,
  carbs: nutrientValueSchema,
  fiber: nutrientValueSchema.optional(),
  sugars: nutrientValueSchema.optional(),
  saturatedFat: nutrientValueSchema.optional(),
  sodiumMg: nutrientValueSchema.optional(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

/** The nutrients of one food. A macro is absent when the member who entered the food left it blank. */
export const foodNutrientsSchema = nutrientsSchema.partial({
  protein: true,
  fat: true,
  carbs: true,
});
export type FoodNutrients = z.infer<typeof foodNutrientsSchema>;

const NUTRIENT_KEYS = nutrientsSchema.keyof().options;

export function scaleNutrients<Values extends FoodNutrients>(
  nutrients: Values,
  factor: number,
): Values {
  const scaled: FoodNutrients = { ...nutrients };
  for (const key of NUTRIENT_KEYS) {
    const value = nutrients[key];
    if (value !== undefined) scaled[key] = value * factor;
  }
  return scaled as Values;
}

/** Each nutrient is the sum of its known values, and absent when no item has one. */
export function sumKnownNutrients(items: readonly FoodNutrients[]): FoodNutrients {
  const total: FoodNutrients = { kcal: 0 };
  for (const item of items) {
    for (const key of NUTRIENT_KEYS) {
      const value = item[key];
      if (value !== undefined) total[key] = (total[key] ?? 0) + value;
    }
  }
  return total;
}

/** For arithmetic only: an unknown macro adds nothing to a total, but is never shown as 0 g. */
export function fillUnknownMacros(nutrients: FoodNutrients): Nutrients {
  const { protein = 0, fat = 0, carbs = 0 } = nutrients;
  return { ...nutrients, protein, fat, carbs };
}

export function sumNutrients(items: readonly FoodNutrients[]): Nutrients {
  return fillUnknownMacros(sumKnownNutrients(items));
}

export const MACROS = ['protein', 'carbs', 'fat'] as const;

export function listKnownMacros(
  nutrients: FoodNutrients,
): { macro: (typeof MACROS)[number]; grams: number }[] {
  return MACROS.flatMap((macro) => {
    const grams = nutrients[macro];
    return grams === undefined ? [] : [{ macro, grams }];
  });
}
