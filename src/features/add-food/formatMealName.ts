import type { FoodServing } from '@sorrel/domain';

/** Lists the foods without the qualifier that follows a comma ("Rice, cooked"). */
export function formatMealName(servings: readonly FoodServing[]): string {
  return [...new Set(servings.map(({ food }) => food.name.split(',')[0]))].join(', ');
}
