import { addLocalDays, type LocalDate } from '../dates';
import type { FoodEntry } from '../diary';
import { MEAL_SLOTS, type MealSlot } from '../diet';

export interface MealLocation {
  date: LocalDate;
  slot: MealSlot;
}

export interface CopyMode {
  scope: 'meal' | 'day';
  /** Whether the member chooses where the copy goes to, or where it comes from. */
  direction: 'to' | 'from';
}

/** Returns the likeliest other end of a copy that starts at `origin`. It is never a future date. */
export function getDefaultCopyLocation(
  origin: MealLocation,
  { scope, direction }: CopyMode,
  currentDate: LocalDate,
): MealLocation {
  if (direction === 'to' && origin.date !== currentDate) return { ...origin, date: currentDate };
  const nextSlot = MEAL_SLOTS[MEAL_SLOTS.indexOf(origin.slot) + 1];
  if (direction === 'to' && scope === 'meal' && nextSlot) return { ...origin, slot: nextSlot };
  return { ...origin, date: addLocalDays(origin.date, -1) };
}

/** Without a `slot`, each entry keeps its own. */
export interface CopyTarget {
  date: LocalDate;
  slot?: MealSlot;
}

/** Returns new entries in the original order. A photo shows one occasion, so it is not copied. */
export function copyEntries(
  entries: readonly FoodEntry[],
  target: CopyTarget,
  now: number,
): FoodEntry[] {
  return [...entries]
    .sort((left, right) => left.loggedAt - right.loggedAt)
    .map(({ food, amount, slot }, index) => ({
      food,
      amount,
      date: target.date,
      slot: target.slot ?? slot,
      loggedAt: now + index,
    }));
}
