import { DAYS_PER_WEEK, listLocalDates, type LocalDate } from '../dates';
import type { PlannerContext } from './candidates';
import type { Meal } from './meal';
import { listMealGroups } from './mealGroups';
import { listMeals, type MealPlan, replaceMeals } from './mealPlan';
import { portionDay } from './portionDay';
import { selectDishes } from './selectDishes';

export interface GenerationOptions {
  /** Equal inputs with an equal seed give an equal plan. */
  seed: number;
  /** The days to fill; the whole week when absent. */
  dates?: readonly LocalDate[];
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
  const isReplaced = (meal: Meal): boolean => !meal.isLocked && openDates.includes(meal.date);
  const currentMeals = listMeals(plan);
  const keptMeals = currentMeals.filter((meal) => !isReplaced(meal));
  const replacedMeals = currentMeals.filter(isReplaced);

  const groups = listMealGroups(openDates, keptMeals);
  const openMeals = selectDishes({ groups, keptMeals, replacedMeals, seed }, context).flatMap(
    ({ group, candidate }) => group.map((position) => ({ position, candidate })),
  );
  const newMeals = openDates.flatMap((date) =>
    portionDay(
      openMeals.filter(({ position }) => position.date === date),
      keptMeals.filter((meal) => meal.date === date),
      context.targets,
    ),
  );
  return replaceMeals(plan, [...keptMeals, ...newMeals]);
}
