import { z } from 'zod';

import { DAYS_PER_WEEK, getWeekStart, type LocalDate, localDateSchema } from '../dates';
import { MEAL_SLOTS, mealSlotSchema } from '../diet';
import { SERVING_LIMITS } from '../foods';
import { type Recipe, recipeSchema } from '../recipes';
import { compareMealPositions, type Meal, type MealComponent } from './meal';

export const HOUSEHOLD_SIZE_LIMITS = { min: 1, max: 12 } as const;
const MAX_MEAL_COUNT = DAYS_PER_WEEK * MEAL_SLOTS.length;

const storedComponentSchema = z.object({
  recipeIndex: z.number().int().min(0),
  servings: z.number().min(SERVING_LIMITS.min).max(SERVING_LIMITS.max),
});
type StoredComponent = z.infer<typeof storedComponentSchema>;

const storedMealSchema = storedComponentSchema.extend({
  date: localDateSchema,
  slot: mealSlotSchema,
  side: storedComponentSchema.optional(),
  isLocked: z.boolean().optional(),
});

/** One week. Each recipe is stored once as a snapshot; `listMeals` resolves the references. */
export const mealPlanSchema = z
  .object({
    /** The Monday of the week. It is also the record id. */
    date: localDateSchema,
    /** Scales prep and groceries. Servings and nutrients are always for one person. */
    householdSize: z.number().int().min(HOUSEHOLD_SIZE_LIMITS.min).max(HOUSEHOLD_SIZE_LIMITS.max),
    recipes: z.array(recipeSchema).max(MAX_MEAL_COUNT * 2),
    meals: z.array(storedMealSchema).max(MAX_MEAL_COUNT),
  })
  .refine(
    ({ meals, recipes }) =>
      meals.every(
        (meal) => Math.max(meal.recipeIndex, meal.side?.recipeIndex ?? 0) < recipes.length,
      ),
    'recipeIndex must be less than recipes.length',
  )
  .refine(
    ({ meals }) => new Set(meals.map(({ date, slot }) => `${date} ${slot}`)).size === meals.length,
    'meals must have distinct date and slot pairs',
  )
  .refine(
    ({ date, meals }) => [{ date }, ...meals].every((entry) => getWeekStart(entry.date) === date),
    {
      error: 'date must be a Monday and meals[].date must be in its week',
      when: ({ issues }) => issues.length === 0,
    },
  );
export type MealPlan = z.infer<typeof mealPlanSchema>;

/** Returns an empty plan for the week that contains `date`. */
export function createMealPlan(date: LocalDate, householdSize = 1): MealPlan {
  return { date: getWeekStart(date), householdSize, recipes: [], meals: [] };
}

/** Returns the meals in chronological order. Meals of one snapshot share one `Recipe` object. */
export function listMeals(plan: MealPlan): Meal[] {
  const resolveComponent = ({ recipeIndex, servings }: StoredComponent): MealComponent => {
    const recipe = plan.recipes[recipeIndex];
    if (!recipe) {
      throw new Error(`recipeIndex must be below ${plan.recipes.length}, received ${recipeIndex}`);
    }
    return { recipe, servings };
  };
  return plan.meals
    .map((meal) => ({
      date: meal.date,
      slot: meal.slot,
      ...resolveComponent(meal),
      ...(meal.side && { side: resolveComponent(meal.side) }),
      ...(meal.isLocked && { isLocked: true }),
    }))
    .sort(compareMealPositions);
}

/** Returns `plan` with exactly `meals` and the snapshots that they use. */
export function replaceMeals(plan: MealPlan, meals: readonly Meal[]): MealPlan {
  const recipes: Recipe[] = [];
  // Keyed by content: a recipe that was edited after it was planned is a second snapshot.
  const indexByContent = new Map<string, number>();
  const storeComponent = ({ recipe, servings }: MealComponent): StoredComponent => {
    const snapshot = recipeSchema.parse(recipe);
    const content = JSON.stringify(snapshot);
    const recipeIndex = indexByContent.get(content) ?? recipes.push(snapshot) - 1;
    indexByContent.set(content, recipeIndex);
    return { recipeIndex, servings };
  };
  const storedMeals = [...meals].sort(compareMealPositions).map((meal) => ({
    date: meal.date,
    slot: meal.slot,
    ...storeComponent(meal),
    ...(meal.side && { side: storeComponent(meal.side) }),
    ...(meal.isLocked && { isLocked: true }),
  }));
  return { ...plan, recipes, meals: storedMeals };
}
