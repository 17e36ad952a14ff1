export * from './ingredient';
export * from './ingredientLookup';
export * from './memberRecipes';
export * from './recipe';
export * from './recipeNutrients';
export * from './searchRecipes';
export * from './suitability';
