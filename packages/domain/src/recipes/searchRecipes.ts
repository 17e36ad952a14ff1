import { filterByName } from '../search';
import type { Recipe } from './recipe';

/** Returns title matches, the best first, followed by recipes with a matching ingredient. */
export function searchRecipes<Item extends Recipe>(
  recipes: readonly Item[],
  query: string,
): Item[] {
  const ingredientNames = new Set(
    recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)),
  );
  const matchingNames = new Set(filterByName([...ingredientNames], query, (name) => name));
  const ingredientMatches = recipes.filter(({ ingredients }) =>
    ingredients.some(({ name }) => matchingNames.has(name)),
  );
  return [
    ...new Set([...filterByName(recipes, query, ({ title }) => title), ...ingredientMatches]),
  ];
}
