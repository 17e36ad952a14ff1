import {
  DEFAULT_STEP_GOAL,
  getRangeStart,
  listLocalDates,
  listProgressDays,
  type LocalDate,
  type ProgressDay,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useDailyTotals, useRecords, useRecordsInRange } from './recordHooks';

/** Returns the meal totals, weight and steps of each of the `dayCount` days up to `endDate`. */
export function useProgressDays(
  endDate: LocalDate,
  dayCount: number,
): { days: ProgressDay[]; isLoading: boolean } {
  const startDate = getRangeStart(endDate, dayCount);
  const dailyTotals = useDailyTotals(startDate, endDate);
  const weights = useRecordsInRange('weightEntry', startDate, endDate);
  const stepDays = useRecordsInRange('stepDay', startDate, endDate);
  return useMemo(
    () => ({
      days: listProgressDays(listLocalDates(startDate, dayCount), {
        totals: dailyTotals.totals,
        weights: weights.records.map((record) => record.data),
        stepDays: stepDays.records.map((record) => record.data),
      }),
      isLoading: dailyTotals.isLoading || weights.isLoading || stepDays.isLoading,
    }),
    [startDate, dayCount, dailyTotals, weights, stepDays],
  );
}

export function useStepGoal(): number {
  return useRecords('stepGoal').records[0]?.data.steps ?? DEFAULT_STEP_GOAL;
}
