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

const NUTRIENT_KEYS = nutrientsSchema.keyof().options;

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaled = { ...nutrients };
  for (const key of NUTRIENT_KEYS) {
    const value = nutrients[key];
    if (value !== undefined) scaled[key] = value * factor;
  }
  return scaled;
}

/** An optional nutrient is the sum of its known values, and absent when no item has one. */
export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const total: Nutrients = { kcal: 0, protein: 0, fat: 0, carbs: 0 };
  for (const item of items) {
    for (const key of NUTRIENT_KEYS) {
      const value = item[key];
      if (value !== undefined) total[key] = (total[key] ?? 0) + value;
    }
  }
  return total;
}
