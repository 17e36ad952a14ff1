import { addLocalDays, type LocalDate } from '../dates';
import type { DailyTotal } from '../diary';
import type { EnergyBalanceDay } from '../expenditure';
import { calculateMean } from '../statistics';
import { type DailySteps, mapHighestSteps } from '../steps';
import type { WeightReading } from '../weightTrend';

export const PROGRESS_RANGE_DAYS = [7, 30, 90] as const;
export type ProgressRangeDays = (typeof PROGRESS_RANGE_DAYS)[number];

/** The readings that the trend is fitted to, whichever range is shown. */
export const WEIGHT_WINDOW_DAYS = Math.max(...PROGRESS_RANGE_DAYS);

/** An absent value was not logged, which is not the same as zero. */
export interface ProgressDay {
  date: LocalDate;
  total?: DailyTotal;
  weightKg?: number;
  steps?: number;
}

interface ProgressLogs {
  totals: readonly DailyTotal[];
  weights: readonly WeightReading[];
  stepDays: readonly DailySteps[];
}

/** Returns the first date of the `dayCount` days that end on `endDate`. */
export function getRangeStart(endDate: LocalDate, dayCount: number): LocalDate {
  return addLocalDays(endDate, 1 - dayCount);
}

export function listProgressDays(
  dates: readonly LocalDate[],
  { totals, weights, stepDays }: ProgressLogs,
): ProgressDay[] {
  const totalByDate = new Map(totals.map((total) => [total.date, total]));
  const weightByDate = new Map(weights.map(({ date, kg }) => [date, kg]));
  const stepsByDate = mapHighestSteps(stepDays);
  return dates.map((date) => ({
    date,
    total: totalByDate.get(date),
    weightKg: weightByDate.get(date),
    steps: stepsByDate.get(date),
  }));
}

/** Returns 7 until a meal or weight is older, because a few days fill only the edge of 30. */
export function getDefaultRangeDays(days: readonly ProgressDay[]): ProgressRangeDays {
  return days.slice(0, -7).some(({ total, weightKg }) => total ?? weightKg) ? 30 : 7;
}

export function toEnergyBalanceDay({ date, total, weightKg }: ProgressDay): EnergyBalanceDay {
  return { date, weightKg, loggedKcal: total?.kcal ?? 0, loggedSlotCount: total?.slotCount ?? 0 };
}

/** Averages the logged days. The unfinished `currentDate` counts only when it is the only one. */
export function averageLoggedDays(
  days: readonly ProgressDay[],
  getValue: (day: ProgressDay) => number | undefined,
  currentDate: LocalDate,
): number | undefined {
  const listValues = (selectedDays: readonly ProgressDay[]): number[] =>
    selectedDays.flatMap((day) => getValue(day) ?? []);
  const finishedDays = days.filter(({ date }) => date < currentDate);
  return calculateMean(listValues(finishedDays)) ?? calculateMean(listValues(days));
}
