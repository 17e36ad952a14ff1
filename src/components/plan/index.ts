export { formatMealTitle, formatPosition } from './formatMeal';
export { MealPlanEditor } from './MealPlanEditor';
export { usePlanWriter } from './usePlanWriter';
export { WeekButtons } from './WeekButtons';
