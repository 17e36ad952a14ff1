import {
  isSamePosition,
  listLeftoverPositions,
  listMealWarnings,
  listPlanDays,
  type Meal,
  MEAL_SLOTS,
  type MealPlan,
  type MealPosition,
  type Restriction,
} from '@sorrel/domain';

export interface PlanCell {
  position: MealPosition;
  meal: Meal | undefined;
  isLeftover: boolean;
  hasWarning: boolean;
}

/** Returns one cell for each slot of each day, Monday's breakfast first. */
export function listPlanCells(plan: MealPlan, restrictions: readonly Restriction[]): PlanCell[] {
  const leftoverPositions = listLeftoverPositions(plan);
  return listPlanDays(plan).flatMap(({ date, meals }) =>
    MEAL_SLOTS.map((slot) => {
      const position = { date, slot };
      const meal = meals.find((dayMeal) => dayMeal.slot === slot);
      return {
        position,
        meal,
        isLeftover: leftoverPositions.some((leftover) => isSamePosition(leftover, position)),
        hasWarning: meal !== undefined && listMealWarnings(meal, restrictions).length > 0,
      };
    }),
  );
}
