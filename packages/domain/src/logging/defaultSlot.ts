import type { MealSlot } from '../diet';

/** Local hours; `endHour` is exclusive. Any other time is a snack. */
const MEAL_HOURS = [
  { slot: 'breakfast', startHour: 4, endHour: 11 },
  { slot: 'lunch', startHour: 11, endHour: 15 },
  { slot: 'dinner', startHour: 17, endHour: 22 },
] as const;

export function getDefaultSlot(epochMs: number): MealSlot {
  const hour = new Date(epochMs).getHours();
  const meal = MEAL_HOURS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return meal?.slot ?? 'snack';
}
