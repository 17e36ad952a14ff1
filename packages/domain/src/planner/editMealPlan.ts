import { isSamePosition, type Meal, type MealPosition } from './meal';
import { listMeals, type MealPlan, replaceMeals } from './mealPlan';

export function findMeal(plan: MealPlan, position: MealPosition): Meal | undefined {
  return listMeals(plan).find((meal) => isSamePosition(meal, position));
}

/** Adds `meal`, or replaces the meal at its position. */
export function setMeal(plan: MealPlan, meal: Meal): MealPlan {
  const otherMeals = listMeals(plan).filter((other) => !isSamePosition(other, meal));
  return replaceMeals(plan, [...otherMeals, meal]);
}

export function removeMeal(plan: MealPlan, position: MealPosition): MealPlan {
  return replaceMeals(
    plan,
    listMeals(plan).filter((meal) => !isSamePosition(meal, position)),
  );
}

/** Moves the meal at `source` to `destination`; a meal at `destination` moves to `source`. */
export function swapMeals(
  plan: MealPlan,
  source: MealPosition,
  destination: MealPosition,
): MealPlan {
  const meals = plan.meals.map((meal) => {
    if (isSamePosition(meal, source)) {
      return { ...meal, date: destination.date, slot: destination.slot };
    }
    return isSamePosition(meal, destination)
      ? { ...meal, date: source.date, slot: source.slot }
      : meal;
  });
  return { ...plan, meals };
}
