import { DAYS_PER_WEEK, listLocalDates, type LocalDate } from '../dates';
import type { PlannerContext } from './candidates';
import type { Meal } from './meal';
import { groupMealsByDish, listMealGroups } from './mealGroups';
import { listMeals, type MealPlan, replaceMeals } from './mealPlan';
import { listMealWarnings } from './planSummary';
import { portionDay } from './portionDay';
import { selectDishes, type SelectionRequest } from './selectDishes';

export interface GenerationOptions {
  /** Equal inputs with an equal seed give an equal plan. */
  seed: number;
  /** The days to fill; the whole week when absent. */
  dates?: readonly LocalDate[];
}

function fillGroups(plan: MealPlan, request: SelectionRequest, context: PlannerContext): MealPlan {
  const { keptMeals } = request;
  const openMeals = selectDishes(request, context).flatMap(({ group, candidate }) =>
    group.map((position) => ({ position, candidate })),
  );
  const newMeals = [...new Set(openMeals.map(({ position }) => position.date))].flatMap((date) =>
    portionDay(
      openMeals.filter(({ position }) => position.date === date),
      keptMeals.filter((meal) => meal.date === date),
      context.targets,
    ),
  );
  return replaceMeals(plan, [...keptMeals, ...newMeals]);
}

function partitionMeals(
  plan: MealPlan,
  isReplaced: (meal: Meal) => boolean,
): Pick<SelectionRequest, 'keptMeals' | 'replacedMeals'> {
  const meals = listMeals(plan);
  const replacedMeals = meals.filter((meal) => !meal.isLocked && isReplaced(meal));
  return { replacedMeals, keptMeals: meals.filter((meal) => !replacedMeals.includes(meal)) };
}

/**
 * Fills `dates` with new meals around the locked ones, and leaves the other days unchanged. A slot
 * stays empty when no recipe for it satisfies the restrictions.
 */
export function generateMealPlan(
  plan: MealPlan,
  context: PlannerContext,
  { seed, dates }: GenerationOptions,
): MealPlan {
  const openDates = listLocalDates(plan.date, DAYS_PER_WEEK).filter(
    (date) => dates?.includes(date) ?? true,
  );
  const meals = partitionMeals(plan, ({ date }) => openDates.includes(date));
  const groups = listMealGroups(openDates, meals.keptMeals);
  return fillGroups(plan, { ...meals, groups, seed }, context);
}

/** Replaces only the unlocked meals that have a restriction warning. Leftovers stay leftovers. */
export function replaceUnsuitableMeals(
  plan: MealPlan,
  context: PlannerContext,
  seed: number,
): MealPlan {
  const meals = partitionMeals(
    plan,
    (meal) => listMealWarnings(meal, context.restrictions).length > 0,
  );
  return fillGroups(
    plan,
    { ...meals, groups: groupMealsByDish(meals.replacedMeals), seed },
    context,
  );
}
