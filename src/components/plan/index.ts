export { formatMealTitle, formatPosition } from './formatMeal';
export { formatWeekRange, formatWeekTitle } from './formatWeek';
export { MealPlanEditor } from './MealPlanEditor';
export { usePlanGenerator } from './usePlanGenerator';
export { usePlanWriter } from './usePlanWriter';
export { WeekButtons } from './WeekButtons';
