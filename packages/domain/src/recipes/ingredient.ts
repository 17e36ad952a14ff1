import { z } from 'zod';

import { MAX_FOOD_NAME_LENGTH, nutrientsSchema } from '../foods';

export const DIET_TAGS = [
  'beef',
  'pork',
  'lamb_or_goat',
  'poultry',
  'fish',
  'scaleless_fish',
  'shellfish',
  'gelatin',
  'animal_rennet',
  'dairy',
  'egg',
  'honey',
  'alcohol',
  'gluten',
  'soy',
  'peanut',
  'tree_nut',
  'allium',
  'root_vegetable',
  'mushroom',
] as const;
export const dietTagSchema = z.enum(DIET_TAGS);
export type DietTag = z.infer<typeof dietTagSchema>;

/** In display order. */
export const AISLES = [
  'produce',
  'meat_fish',
  'dairy_eggs',
  'bakery',
  'grains_pulses',
  'canned',
  'frozen',
  'nuts_dried_fruit',
  'oils_sauces',
  'baking',
  'spices',
  'drinks',
  'other',
] as const;
export const aisleSchema = z.enum(AISLES);
export type Aisle = z.infer<typeof aisleSchema>;

export const SHOPPING_UNITS = [
  'g',
  'ml',
  'piece',
  'clove',
  'can',
  'bunch',
  'head',
  'stalk',
  'slice',
  'tsp',
] as const;
export const shoppingUnitSchema = z.enum(SHOPPING_UNITS);
export type ShoppingUnit = z.infer<typeof shoppingUnitSchema>;

export const INGREDIENT_GRAMS_LIMITS = { min: 0.1, max: 10_000 } as const;

/** A snapshot of everything that nutrition, restrictions and grocery lists need from a food. */
export const ingredientFoodSchema = z.object({
  id: z.string().min(1).max(128),
  per100G: nutrientsSchema,
  /** Absent when the food's contents are unknown; empty when no tag applies. */
  dietTags: z.array(dietTagSchema).max(DIET_TAGS.length).optional(),
  /** Absent for a food that is not bought, such as tap water. */
  aisle: aisleSchema.optional(),
  /** Absent for a food that is bought by weight. `grams` is the edible weight of one unit. */
  unit: z.object({ name: shoppingUnitSchema, grams: z.number().positive().max(10_000) }).optional(),
});
export type IngredientFood = z.infer<typeof ingredientFoodSchema>;

export const ingredientSchema = z.object({
  name: z.string().trim().min(1).max(MAX_FOOD_NAME_LENGTH),
  /** Raw or as-bought weight for the whole recipe. */
  grams: z.number().min(INGREDIENT_GRAMS_LIMITS.min).max(INGREDIENT_GRAMS_LIMITS.max),
  /** Absent for a free-text ingredient, which is not counted in the nutrients. */
  food: ingredientFoodSchema.optional(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;
