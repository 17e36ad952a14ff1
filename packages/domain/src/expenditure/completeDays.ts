import { calculateQuantile } from '../statistics';

export interface LoggedIntake {
  loggedKcal: number;
  loggedSlotCount: number;
}

const FULL_DAY_SLOT_COUNT = 3;
/** Below this fraction of the formula's expenditure, a log is not a whole day's food. */
const MIN_FRACTION_OF_FORMULA = 0.3;
/** Bounds as fractions of the member's own median intake. */
const MIN_FRACTION_WITH_USUAL_SLOTS = 0.45;
const MIN_FRACTION_WITH_FEWER_SLOTS = 0.65;
const MAX_FRACTION = 3;

/**
 * Returns the days whose log is probably complete. A day is compared with the member's own
 * pattern, so that somebody who always eats two meals is not taken for a partial logger.
 */
export function selectCompleteDays<Day extends LoggedIntake>(
  days: readonly Day[],
  formulaKcal: number,
): Day[] {
  const candidates = days.filter((day) => day.loggedKcal >= formulaKcal * MIN_FRACTION_OF_FORMULA);
  const slotCounts = candidates.map((day) => day.loggedSlotCount);
  const usualSlotCount = Math.min(FULL_DAY_SLOT_COUNT, calculateQuantile(slotCounts, 0.75) ?? 0);
  const hasUsualSlots = (day: Day): boolean => day.loggedSlotCount >= usualSlotCount;
  const usualIntakes = candidates.filter(hasUsualSlots).map((day) => day.loggedKcal);
  const medianKcal = calculateQuantile(usualIntakes, 0.5) ?? formulaKcal;

  return candidates.filter((day) => {
    const fraction = day.loggedKcal / medianKcal;
    const minFraction = hasUsualSlots(day)
      ? MIN_FRACTION_WITH_USUAL_SLOTS
      : MIN_FRACTION_WITH_FEWER_SLOTS;
    return fraction >= minFraction && fraction <= MAX_FRACTION;
  });
}
