import { z } from 'zod';

import { normalizeBarcode } from '../catalog';
import {
  type Food,
  FOOD_GRAMS_LIMITS,
  foodSchema,
  MAX_BRAND_LENGTH,
  REFERENCE_GRAMS,
} from '../foods';
import { QUICK_ADD_KCAL_LIMITS, toTypedNutrients, typedMacroSchema } from './quickAdd';

export const CUSTOM_FOOD_KCAL_LIMITS = { min: 0, max: QUICK_ADD_KCAL_LIMITS.max } as const;
/** Pure fat has 902 kcal. A label's kilojoules, typed by mistake, are usually above this. */
export const KCAL_PER_100_G_LIMITS = { min: 0, max: 910 } as const;
export const MACRO_PER_100_G_LIMITS = { min: 0, max: 100 } as const;
export const MAX_BARCODE_TEXT_LENGTH = 24;

const SERVING_LABEL = 'serving';

export const customFoodFieldsSchema = z
  .object({
    name: foodSchema.shape.name,
    brand: z.string().trim().max(MAX_BRAND_LENGTH),
    /** The quantity that the nutrient fields describe. */
    reference: z.enum(['serving', '100g']),
    servingG: z.number().min(FOOD_GRAMS_LIMITS.min).max(FOOD_GRAMS_LIMITS.max).nullish(),
    kcal: z.number().min(CUSTOM_FOOD_KCAL_LIMITS.min).max(CUSTOM_FOOD_KCAL_LIMITS.max),
    protein: typedMacroSchema,
    carbs: typedMacroSchema,
    fat: typedMacroSchema,
    barcode: z
      .string()
      .trim()
      .max(MAX_BARCODE_TEXT_LENGTH)
      .refine((text) => text === '' || normalizeBarcode(text) !== null),
  })
  .superRefine((fields, context) => {
    if (fields.reference === 'serving') return;
    for (const nutrient of ['kcal', 'protein', 'carbs', 'fat'] as const) {
      const { max } = nutrient === 'kcal' ? KCAL_PER_100_G_LIMITS : MACRO_PER_100_G_LIMITS;
      if ((fields[nutrient] ?? 0) <= max) continue;
      const message = `${nutrient} must be at most ${max} per 100 g`;
      context.addIssue({ code: 'custom', path: [nutrient], message });
    }
  });
export type CustomFoodFields = z.infer<typeof customFoodFieldsSchema>;

export function createCustomFood(id: string, fields: CustomFoodFields): Food {
  const { name, brand, reference, servingG, barcode } = fields;
  return {
    id,
    name,
    source: 'custom',
    brand: brand || undefined,
    barcode: normalizeBarcode(barcode) ?? undefined,
    nutrients: toTypedNutrients(fields),
    servingG: reference === '100g' ? REFERENCE_GRAMS : (servingG ?? undefined),
    portions: servingG ? [{ label: SERVING_LABEL, grams: servingG }] : [],
  };
}

/** The inverse of `createCustomFood`. */
export function toCustomFoodFields(food: Food): CustomFoodFields {
  const servingG = food.portions[0]?.grams;
  const { kcal, protein = null, carbs = null, fat = null } = food.nutrients;
  return {
    name: food.name,
    brand: food.brand ?? '',
    reference: food.servingG === servingG ? 'serving' : '100g',
    servingG: servingG ?? null,
    kcal,
    protein,
    carbs,
    fat,
    // A GTIN-14 is padded with zeros; a package prints 12 or 13 digits.
    barcode: food.barcode?.replace(/^0{1,2}/, '') ?? '',
  };
}
