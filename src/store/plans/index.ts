export * from './recipePhotos';
export * from './useFollowedPlan';
export * from './usePlannerContext';
export * from './useRecipeLibrary';
export * from './useWeekPlan';
