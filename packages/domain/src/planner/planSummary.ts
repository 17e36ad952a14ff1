import { DAYS_PER_WEEK, listLocalDates, type LocalDate } from '../dates';
import { MEAL_SLOTS, type Restriction } from '../diet';
import { type Nutrients, sumNutrients } from '../foods';
import { listRestrictionWarnings, type RestrictionWarning } from '../recipes';
import type { PlannerContext } from './candidates';
import {
  calculateMealNutrients,
  isMainMeal,
  listMealIngredients,
  type Meal,
  PLANNED_SERVINGS,
} from './meal';
import { listMeals, type MealPlan } from './mealPlan';

/** The fraction of the protein target that counts as reaching it. */
export const PROTEIN_REACHED_FRACTION = 0.9;
const KCAL_TOLERANCE_FRACTION = 0.1;
/** The planner sizes a day to within this fraction of its target whenever the servings allow it. */
const PLANNED_KCAL_TOLERANCE_FRACTION = 0.03;
const MIN_CHOSEN_CUISINE_FRACTION = 0.6;

export interface PlanDay {
  date: LocalDate;
  meals: Meal[];
  nutrients: Nutrients;
}

/** Returns Monday to Sunday, including days without meals. */
export function listPlanDays(plan: MealPlan): PlanDay[] {
  const weekMeals = listMeals(plan);
  return listLocalDates(plan.date, DAYS_PER_WEEK).map((date) => {
    const meals = weekMeals.filter((meal) => meal.date === date);
    return { date, meals, nutrients: sumNutrients(meals.map(calculateMealNutrients)) };
  });
}

function listFullDays(plan: MealPlan): PlanDay[] {
  return listPlanDays(plan).filter(({ meals }) => meals.length === MEAL_SLOTS.length);
}

function calculateMeanKcal(days: readonly PlanDay[]): number {
  return sumNutrients(days.map((day) => day.nutrients)).kcal / days.length;
}

/** Returns whether `day` is short of `kcalTarget` although no serving can grow. */
function isShortAtServingLimit({ meals, nutrients }: PlanDay, kcalTarget: number): boolean {
  return (
    nutrients.kcal < kcalTarget * (1 - PLANNED_KCAL_TOLERANCE_FRACTION) &&
    meals.every(({ isLocked, servings }) => isLocked === true || servings >= PLANNED_SERVINGS.max)
  );
}

/**
 * Returns the mean kcal of the fully planned days from `startDate` on if it misses `kcalTarget`.
 * Leaves out the days of `findKcalShortfall`, which replanning does not help.
 */
export function findOffTargetKcal(
  plan: MealPlan,
  kcalTarget: number,
  startDate: LocalDate,
): number | undefined {
  const days = listFullDays(plan).filter(
    (day) => day.date >= startDate && !isShortAtServingLimit(day, kcalTarget),
  );
  if (days.length === 0) return undefined;
  const meanKcal = calculateMeanKcal(days);
  const isOffTarget = Math.abs(meanKcal - kcalTarget) > kcalTarget * KCAL_TOLERANCE_FRACTION;
  return isOffTarget ? Math.round(meanKcal) : undefined;
}

/** Summarizes the fully planned days from `startDate` on whose largest servings miss `kcalTarget`. */
export function findKcalShortfall(
  plan: MealPlan,
  kcalTarget: number,
  startDate: LocalDate,
): { dayCount: number; meanKcal: number } | undefined {
  const days = listFullDays(plan).filter(
    (day) => day.date >= startDate && isShortAtServingLimit(day, kcalTarget),
  );
  if (days.length === 0) return undefined;
  return { dayCount: days.length, meanKcal: Math.round(calculateMeanKcal(days)) };
}

/**
 * Returns whether too few lunches and dinners from `startDate` on are from the chosen cuisines. A
 * locked meal or a favourite is the member's own choice, whatever its cuisine.
 */
export function hasCuisineShortfall(
  plan: MealPlan,
  { cuisines, favoriteRecipeIds = [] }: Pick<PlannerContext, 'cuisines' | 'favoriteRecipeIds'>,
  startDate: LocalDate,
): boolean {
  const mainMeals = listMeals(plan).filter((meal) => meal.date >= startDate && isMainMeal(meal));
  const chosenMeals = mainMeals.filter(
    ({ recipe, isLocked }) =>
      isLocked === true ||
      favoriteRecipeIds.includes(recipe.id) ||
      cuisines.some((cuisine) => cuisine === recipe.cuisine),
  );
  return cuisines.length > 0 && chosenMeals.length < mainMeals.length * MIN_CHOSEN_CUISINE_FRACTION;
}

/** Returns the mean daily protein of the fully planned days if it misses `targetProteinG`. */
export function findProteinShortfall(
  plan: MealPlan,
  targetProteinG: number,
): { plannedProteinG: number; targetProteinG: number } | undefined {
  const fullDays = listFullDays(plan);
  if (fullDays.length === 0) return undefined;
  const meanProteinG = sumNutrients(fullDays.map((day) => day.nutrients)).protein / fullDays.length;
  if (meanProteinG >= targetProteinG * PROTEIN_REACHED_FRACTION) return undefined;
  return { plannedProteinG: Math.round(meanProteinG), targetProteinG };
}

/** Generated meals have none; a meal added by hand or a changed profile can cause warnings. */
export function listMealWarnings(
  meal: Meal,
  restrictions: readonly Restriction[],
): RestrictionWarning[] {
  return listRestrictionWarnings(listMealIngredients(meal), restrictions);
}

export function listUnsuitableMeals(plan: MealPlan, restrictions: readonly Restriction[]): Meal[] {
  return listMeals(plan).filter((meal) => listMealWarnings(meal, restrictions).length > 0);
}
