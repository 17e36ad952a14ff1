import { addLocalDays, type LocalDate } from '../dates';

const MS_PER_DAY = 86_400_000;

/** A date-only ISO string parses as UTC, so consecutive dates always differ by exactly 1. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** Returns the first index below `length` where `predicate` holds; it must hold from there on. */
function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** `calculateStreak` in logarithmic time, for dates that are already unique and ascending. */
export function calculateSortedStreak(
  sortedDates: readonly LocalDate[],
  currentDate: LocalDate,
): number {
  const getDate = (index: number): LocalDate => sortedDates[index] ?? '';
  const endIndex = findFirstIndex(sortedDates.length, (index) => getDate(index) > currentDate);
  const lastDate = getDate(endIndex - 1);
  if (lastDate < addLocalDays(currentDate, -1)) return 0;

  // Within a run of consecutive dates, the day number minus the index is constant.
  const runOffset = toDayNumber(lastDate) - (endIndex - 1);
  const isInRun = (index: number): boolean => toDayNumber(getDate(index)) - index === runOffset;
  return endIndex - findFirstIndex(endIndex, isInRun);
}

/** Returns the number of consecutive logged days that end on `currentDate` or the day before. */
export function calculateStreak(loggedDates: Iterable<LocalDate>, currentDate: LocalDate): number {
  return calculateSortedStreak([...new Set(loggedDates)].sort(), currentDate);
}
