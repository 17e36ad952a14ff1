export { formatMealTitle, formatPosition } from './formatMeal';
export { formatWeekRange, formatWeekTitle } from './formatWeek';
export { MealPlanEditor } from './MealPlanEditor';
export { usePlanWriter } from './usePlanWriter';
export { WeekButtons } from './WeekButtons';
