import { millisecondsInMinute } from 'date-fns/constants';

import type { FoodEntry } from '../diary';

const MEAL_LOGGING_WINDOW_MS = 15 * millisecondsInMinute;

/** True for a slot that is empty, or whose first entry is recent enough that more may follow. */
export function isMealInProgress(slotEntries: readonly FoodEntry[], now: number): boolean {
  // `loggedAt` is after `now` when the phone that logged the entry has a different clock.
  return slotEntries.every(({ loggedAt }) => Math.abs(now - loggedAt) < MEAL_LOGGING_WINDOW_MS);
}
