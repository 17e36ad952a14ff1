import type { LocalDate } from '@sorrel/domain';

import { addMonths, getDayOfMonth, getMonth, type Month } from './partitionKeys';

/** For each month with a meal, a bit mask in which bit `n` stands for day `n + 1`. */
export type LoggedDayMasks = Readonly<Record<Month, number>>;

export function createDayMask(dates: readonly LocalDate[]): number {
  return dates.reduce((mask, date) => mask | (1 << (getDayOfMonth(date) - 1)), 0);
}

export function isDateLogged(masks: LoggedDayMasks, date: LocalDate): boolean {
  return ((masks[getMonth(date)] ?? 0) & createDayMask([date])) !== 0;
}

function countDaysInMonth(month: Month): number {
  return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();
}

/** Counts the consecutive logged days that end on `currentDate` or the day before. */
export function countStreakDays(masks: LoggedDayMasks, currentDate: LocalDate): number {
  let month = getMonth(currentDate);
  let lastDay = getDayOfMonth(currentDate) - (isDateLogged(masks, currentDate) ? 0 : 1);
  let streakDays = 0;
  for (;;) {
    const unloggedMask = ~(masks[month] ?? 0) & (2 ** lastDay - 1);
    const lastUnloggedDay = 32 - Math.clz32(unloggedMask);
    streakDays += lastDay - lastUnloggedDay;
    if (lastUnloggedDay > 0) return streakDays;
    month = addMonths(month, -1);
    lastDay = countDaysInMonth(month);
  }
}
