import { STARTER_RECIPES_FILE_NAME, type StarterRecipes } from '@sorrel/domain';

import { loadIngredients } from '../ingredients/loadIngredients';
import { loadStarterRecipes } from '../recipes/loadStarterRecipes';
import type { CatalogPart } from './catalogPart';

export function buildRecipes(): CatalogPart {
  const ingredientTable = loadIngredients();
  const starterRecipes: StarterRecipes = {
    recipes: loadStarterRecipes(ingredientTable),
    ingredients: [...ingredientTable.values()],
  };
  return {
    files: new Map([[STARTER_RECIPES_FILE_NAME, JSON.stringify(starterRecipes)]]),
    sources: [],
  };
}
