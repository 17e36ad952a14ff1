import type { KnownIngredient, Recipe } from '../recipes';

export const STARTER_RECIPES_FILE_NAME = 'recipes.json';

/** The content of the `recipes` download. */
export interface StarterRecipes {
  recipes: Recipe[];
  ingredients: KnownIngredient[];
}
