export type { PlannerContext } from './candidates';
export * from './editMealPlan';
export * from './generateMealPlan';
export * from './meal';
export * from './mealPlan';
export * from './planSummary';
export * from './suggestMeals';
