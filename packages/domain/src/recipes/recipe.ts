import { z } from 'zod';

import { cuisineSchema, MEAL_SLOTS, mealSlotSchema } from '../diet';
import { MAX_PORTION_COUNT, portionSchema } from '../foods';
import { type Ingredient, ingredientSchema } from './ingredient';

export const RECIPE_LIMITS = {
  titleLength: 100,
  ingredientCount: 40,
  stepCount: 20,
  stepLength: 600,
  servings: 50,
  minutes: 1440,
  cookedWeightG: 50_000,
  sideCount: 6,
} as const;

export const recipeIdSchema = z.string().min(1).max(100);

/** Shared by catalog dishes, starter recipes, members' recipes and published recipes. */
export const recipeSchema = z.object({
  id: recipeIdSchema,
  title: z.string().trim().min(1).max(RECIPE_LIMITS.titleLength),
  cuisine: cuisineSchema.optional(),
  /** An `IllustrationId`. It is a string so that ids from a later release still parse. */
  illustration: z.string().max(40).optional(),
  servings: z.number().int().min(1).max(RECIPE_LIMITS.servings),
  ingredients: z.array(ingredientSchema).min(1).max(RECIPE_LIMITS.ingredientCount),
  /** Weight of all servings after cooking. */
  cookedWeightG: z.number().positive().max(RECIPE_LIMITS.cookedWeightG).optional(),
  /** Household measures of the cooked dish; used only together with `cookedWeightG`. */
  portions: z.array(portionSchema).max(MAX_PORTION_COUNT).optional(),
  /** The planner selects only recipes that have steps. */
  steps: z
    .array(z.string().trim().min(1).max(RECIPE_LIMITS.stepLength))
    .max(RECIPE_LIMITS.stepCount),
  minutes: z.number().int().min(1).max(RECIPE_LIMITS.minutes).optional(),
  /** Slots that the planner may select the recipe for. Empty for a side. */
  slots: z.array(mealSlotSchema).max(MEAL_SLOTS.length),
  /** Recipes that belong with this dish; the planner serves one of them with it. */
  sideIds: z.array(recipeIdSchema).max(RECIPE_LIMITS.sideCount).optional(),
  /** A side such as rice, which is planned by cooked weight. Requires `cookedWeightG`. */
  isStaple: z.boolean().optional(),
  /** How leftovers can be stored; absent for a dish that is eaten as soon as it is made. */
  storage: z.enum(['fridge', 'freezer']).optional(),
});
export type Recipe = z.infer<typeof recipeSchema>;

/** Returns the ingredients of `servings` servings of `recipe`. */
export function scaleIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    grams: (ingredient.grams * servings) / recipe.servings,
  }));
}

/** Returns the cooked weight of one serving, or `undefined` without `cookedWeightG`. */
export function calculateServingGrams(recipe: Recipe): number | undefined {
  return recipe.cookedWeightG === undefined ? undefined : recipe.cookedWeightG / recipe.servings;
}
