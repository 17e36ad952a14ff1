import { addLocalDays, countDaysBetween, type LocalDate } from '../dates';
import {
  isMainMeal,
  isSamePosition,
  listMealComponents,
  listMeals,
  type MealPlan,
  type MealPosition,
} from '../planner';
import type { Recipe } from '../recipes';

export const MAX_REFRIGERATED_DAYS = 3;
/** A recipe that takes this long, such as overnight oats, is made the day before its first meal. */
const OVERNIGHT_MINUTES = 240;

export interface BatchPortion extends MealPosition {
  /** For the whole household. */
  servings: number;
  /** The portion is eaten more than `MAX_REFRIGERATED_DAYS` after cooking, so it is frozen. */
  isFrozen: boolean;
}

/** One time that a recipe is cooked. */
export interface CookingBatch {
  date: LocalDate;
  recipe: Recipe;
  /** The sum of `portions[].servings`. */
  servings: number;
  portions: BatchPortion[];
}

export interface PrepDay {
  date: LocalDate;
  batches: CookingBatch[];
}

function isKeptUntil({ date: cookingDate, recipe }: CookingBatch, date: LocalDate): boolean {
  if (recipe.storage === undefined) return false;
  return (
    recipe.storage === 'freezer' || countDaysBetween(cookingDate, date) <= MAX_REFRIGERATED_DAYS
  );
}

/** Batches are derived from the meals, never stored, so they stay correct after any edit. */
function listCookingBatches(plan: MealPlan): CookingBatch[] {
  const batches: CookingBatch[] = [];
  for (const meal of listMeals(plan)) {
    for (const { recipe, servings } of listMealComponents(meal)) {
      let batch = batches.find((other) => other.recipe === recipe && isKeptUntil(other, meal.date));
      if (!batch) {
        const isOvernight = (recipe.minutes ?? 0) >= OVERNIGHT_MINUTES;
        const date = isOvernight ? addLocalDays(meal.date, -1) : meal.date;
        batch = { date, recipe, servings: 0, portions: [] };
        batches.push(batch);
      }
      batch.servings += servings * plan.householdSize;
      batch.portions.push({
        date: meal.date,
        slot: meal.slot,
        servings: servings * plan.householdSize,
        isFrozen: countDaysBetween(batch.date, meal.date) > MAX_REFRIGERATED_DAYS,
      });
    }
  }
  return batches;
}

/** Returns, by day, everything that is cooked for several meals or before the day it is eaten. */
export function createPrepSchedule(plan: MealPlan): PrepDay[] {
  const batches = listCookingBatches(plan).filter(
    ({ date, portions }) => portions.length > 1 || portions[0]?.date !== date,
  );
  const dates = [...new Set(batches.map(({ date }) => date))].sort();
  return dates.map((date) => ({ date, batches: batches.filter((batch) => batch.date === date) }));
}

/** Returns the lunches and dinners whose dish was cooked for an earlier meal. */
export function listLeftoverPositions(plan: MealPlan): MealPosition[] {
  const batches = listCookingBatches(plan);
  return listMeals(plan)
    .filter(isMainMeal)
    .filter((meal) =>
      batches.some(
        ({ recipe, portions }) =>
          recipe === meal.recipe &&
          portions.slice(1).some((portion) => isSamePosition(portion, meal)),
      ),
    )
    .map(({ date, slot }) => ({ date, slot }));
}

/** Returns the household servings of the batch that the meal at `position` takes `recipe` from. */
export function calculateBatchServings(
  plan: MealPlan,
  position: MealPosition,
  recipe: Recipe,
): number {
  const batch = listCookingBatches(plan).find(
    (candidate) =>
      candidate.recipe.id === recipe.id &&
      candidate.portions.some((portion) => isSamePosition(portion, position)),
  );
  return batch?.servings ?? recipe.servings;
}
