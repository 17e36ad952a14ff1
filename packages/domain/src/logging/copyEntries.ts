import type { LocalDate } from '../dates';
import type { FoodEntry } from '../diary';
import type { MealSlot } from '../diet';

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
