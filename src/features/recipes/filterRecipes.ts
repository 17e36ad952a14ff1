import {
  compareText,
  type Cuisine,
  isSuitable,
  type MealSlot,
  type Recipe,
  type Restriction,
  searchRecipes,
} from '@sorrel/domain';

export const QUICK_RECIPE_MINUTES = 20;

export interface RecipeFilters {
  query: string;
  slot?: MealSlot;
  cuisine?: Cuisine;
  isQuick?: boolean;
  /** Every listed recipe must suit these. */
  restrictions?: readonly Restriction[];
}

export function filterRecipes<Item extends Recipe>(
  recipes: readonly Item[],
  { query, slot, cuisine, isQuick, restrictions = [] }: RecipeFilters,
): Item[] {
  return (query.trim() === '' ? recipes : searchRecipes(recipes, query)).filter(
    (recipe) =>
      (!slot || recipe.slots.includes(slot)) &&
      (!cuisine || recipe.cuisine === cuisine) &&
      (!isQuick || (recipe.minutes ?? Infinity) <= QUICK_RECIPE_MINUTES) &&
      isSuitable(recipe.ingredients, restrictions),
  );
}

/** Orders favourites first, then the member's cuisines, then other dishes, then sides. */
export function sortByRelevance<Item extends Recipe>(
  recipes: readonly Item[],
  favoriteIds: readonly string[],
  cuisines: readonly Cuisine[],
): Item[] {
  function getRank({ id, cuisine, slots }: Recipe): number {
    if (favoriteIds.includes(id)) return 0;
    if (slots.length === 0) return 3;
    return cuisine && cuisines.includes(cuisine) ? 1 : 2;
  }
  return [...recipes].sort(
    (first, second) => getRank(first) - getRank(second) || compareText(first.title, second.title),
  );
}
