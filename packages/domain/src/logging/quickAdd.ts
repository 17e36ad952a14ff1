import { z } from 'zod';

import { capitalizeName, type FoodNutrients, MACROS, MAX_FOOD_NAME_LENGTH } from '../foods';
import type { FoodServing } from './foodServing';

export const QUICK_ADD_KCAL_LIMITS = { min: 1, max: 10_000 } as const;
export const TYPED_MACRO_LIMITS = { min: 0, max: 1000 } as const;

export const typedMacroSchema = z
  .number()
  .min(TYPED_MACRO_LIMITS.min)
  .max(TYPED_MACRO_LIMITS.max)
  .nullish();

export const quickAddFieldsSchema = z.object({
  name: z.string().trim().max(MAX_FOOD_NAME_LENGTH).optional(),
  kcal: z.number().min(QUICK_ADD_KCAL_LIMITS.min).max(QUICK_ADD_KCAL_LIMITS.max),
  protein: typedMacroSchema,
  carbs: typedMacroSchema,
  fat: typedMacroSchema,
});
export type QuickAddFields = z.infer<typeof quickAddFieldsSchema>;

/** A macro that was left blank stays unknown. */
export function toTypedNutrients(fields: Omit<QuickAddFields, 'name'>): FoodNutrients {
  const nutrients: FoodNutrients = { kcal: fields.kcal };
  for (const macro of MACROS) {
    const grams = fields[macro];
    if (typeof grams === 'number') nutrients[macro] = grams;
  }
  return nutrients;
}

export function createQuickAddServing(fields: QuickAddFields, defaultName: string): FoodServing {
  const name = fields.name || defaultName;
  return {
    food: {
      id: `quick:${fields.kcal}`,
      name: capitalizeName(name),
      source: 'quick',
      nutrients: toTypedNutrients(fields),
      portions: [],
    },
    amount: { unit: 'serving', quantity: 1 },
  };
}
