import { z } from 'zod';

import { addLocalDays, countDaysBetween, localDateSchema, type LocalDate } from '../dates';

export const DEFAULT_STEP_GOAL = 8000;
export const STEP_GOAL_LIMITS = { min: 1000, max: 50_000 } as const;
export const STEP_COUNT_LIMITS = { min: 0, max: 200_000 } as const;

/** The longest range that the Google Health API returns, and the longest chart. */
const MAX_STEP_RANGE_DAYS = 90;
/** Health Connect releases only the 30 days before the first grant. */
const FIRST_PULL_DAYS = 30;
/** A watch can upload a day's steps days later, so each pull repeats recent dates. */
const PULL_OVERLAP_DAYS = 3;

export const stepGoalFieldsSchema = z.object({
  steps: z.number().int().min(STEP_GOAL_LIMITS.min).max(STEP_GOAL_LIMITS.max),
});

const stepCountSchema = z.number().int().min(STEP_COUNT_LIMITS.min).max(STEP_COUNT_LIMITS.max);

/** `googlefit` is Health Connect, which succeeds Google Fit; `health` is Apple Health. */
export const stepSourceIdSchema = z.enum(['manual', 'fitbit', 'googlefit', 'health']);
export type StepSourceId = z.infer<typeof stepSourceIdSchema>;

/** One record for each date, source and device, so that sync cannot lower a date's value. */
export const stepDayFieldsSchema = z.object({
  date: localDateSchema,
  steps: stepCountSchema,
  source: stepSourceIdSchema,
});

export interface DailySteps {
  date: LocalDate;
  steps: number;
}

/** Both dates are inclusive. */
export const stepRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && countDaysBetween(startDate, endDate) < MAX_STEP_RANGE_DAYS,
    `startDate to endDate must span 1 to ${MAX_STEP_RANGE_DAYS} days`,
  );
export type StepRange = z.infer<typeof stepRangeSchema>;

/** Returns the dates to read so that every day since `lastPullDate` is filled in. */
export function getStepPullRange(
  lastPullDate: LocalDate | undefined,
  currentDate: LocalDate,
): StepRange {
  const dayCount = lastPullDate
    ? Math.max(0, countDaysBetween(lastPullDate, currentDate)) + 1 + PULL_OVERLAP_DAYS
    : FIRST_PULL_DAYS;
  return {
    startDate: addLocalDays(currentDate, 1 - Math.min(dayCount, MAX_STEP_RANGE_DAYS)),
    endDate: currentDate,
  };
}

/** Returns the valid readings that exceed what one source has already stored for their date. */
export function selectHigherSteps(
  readings: readonly DailySteps[],
  getStoredSteps: (date: LocalDate) => number | undefined,
): DailySteps[] {
  return readings.filter(
    ({ date, steps }) =>
      stepCountSchema.safeParse(steps).success && steps > (getStoredSteps(date) ?? 0),
  );
}

/** Where the Fitbit consent screen returns to the app. */
export const FITBIT_RETURN_URL = 'sorrel://fitbit';

export const fitbitAuthorizationResponseSchema = z.object({
  code: z.string().min(1).max(2048),
  state: z.string().min(1).max(128),
});

/** Sources describe the same walks, so a date has the highest of their counts, never the sum. */
export function mapHighestSteps(stepDays: readonly DailySteps[]): Map<LocalDate, number> {
  const stepsByDate = new Map<LocalDate, number>();
  for (const { date, steps } of stepDays) {
    if (steps > (stepsByDate.get(date) ?? 0)) stepsByDate.set(date, steps);
  }
  return stepsByDate;
}
