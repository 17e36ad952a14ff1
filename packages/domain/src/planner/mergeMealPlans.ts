import { type ConcurrentEdits, mergePart } from '../merge';
import { findMeal } from './editMealPlan';
import { isSamePosition } from './meal';
import { createMealPlan, type MealPlan, replaceMeals } from './mealPlan';

/** Merges each meal, and the household size, on its own. */
export function mergeMealPlans({ base, earlier, later }: ConcurrentEdits<MealPlan>): MealPlan {
  const edits = { base: base ?? createMealPlan(later.date), earlier, later };
  const positions = [
    ...later.meals,
    ...earlier.meals.filter((meal) => !later.meals.some((other) => isSamePosition(meal, other))),
  ];
  const meals = positions.flatMap(
    (position) => mergePart(edits, (plan) => findMeal(plan, position)) ?? [],
  );
  const householdSize = mergePart(edits, (plan) => plan.householdSize);
  return replaceMeals({ ...later, householdSize }, meals);
}
