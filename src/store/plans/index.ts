export * from './recipePhotos';
export * from './usePlannerContext';
export * from './useRecipeLibrary';
export * from './useWeekPlan';
