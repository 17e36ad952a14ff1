import {
  calculateNutrients,
  filterByName,
  type Food,
  getDefaultAmount,
  type RestaurantMenu,
} from '@sorrel/domain';

import type { CardSection } from '@/components';

export interface MenuFilter {
  query: string;
  categoryName?: string;
  maxKcal?: number;
}

/** Returns the menu by category, or one ranked section of the whole menu for a query. */
export function filterMenu(
  categories: RestaurantMenu['categories'],
  allFoods: readonly Food[],
  { query, categoryName, maxKcal = Infinity }: MenuFilter,
): CardSection<Food>[] {
  const isWithinLimit = (food: Food): boolean =>
    Math.round(calculateNutrients(food, getDefaultAmount(food)).kcal) <= maxKcal;
  if (query)
    return [{ items: filterByName(allFoods, query, ({ name }) => name).filter(isWithinLimit) }];
  return categories
    .filter(({ name }) => categoryName === undefined || name === categoryName)
    .map(({ name, foods }) => ({ title: name, items: foods.filter(isWithinLimit) }));
}
