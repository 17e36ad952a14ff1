import { addLocalDays, type LocalDate } from '../dates';

/** Returns the number of consecutive logged days that end on `currentDate` or the day before. */
export function calculateStreak(loggedDates: Iterable<LocalDate>, currentDate: LocalDate): number {
  const dateSet = new Set(loggedDates);
  const lastDate = dateSet.has(currentDate) ? currentDate : addLocalDays(currentDate, -1);
  let dayCount = 0;
  while (dateSet.has(addLocalDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}
