import {
  findUsualFoods,
  findUsualMeals,
  type FoodServing,
  type LocalDate,
  type MealSlot,
  type UsualChoice,
} from '@sorrel/domain';

import type { MemberFoods } from '@/store/foods';

const MAX_MEAL_COUNT = 3;
const MAX_USUAL_COUNT = 8;
const MAX_RECENT_COUNT = 5;

interface SuggestionLists {
  /** Meals, then single foods. */
  usualChoices: UsualChoice[];
  /** Foods from other slots, which fill the list while this slot has little history. */
  recentServings: FoodServing[];
}

export function selectSuggestions(
  { recentEntries, recentServings }: Pick<MemberFoods, 'recentEntries' | 'recentServings'>,
  slot: MealSlot,
  currentDate: LocalDate,
): SuggestionLists {
  const meals = findUsualMeals(recentEntries, slot, currentDate).slice(0, MAX_MEAL_COUNT);
  const foods = findUsualFoods(recentEntries, slot, currentDate);
  const usualChoices = [...meals, ...foods].slice(0, MAX_USUAL_COUNT);
  const usualFoodIds = new Set(
    foods.flatMap(({ servings }) => servings.map(({ food }) => food.id)),
  );
  return {
    usualChoices,
    recentServings: recentServings
      .filter(({ food }) => !usualFoodIds.has(food.id))
      .slice(0, Math.min(MAX_RECENT_COUNT, MAX_USUAL_COUNT - usualChoices.length)),
  };
}
