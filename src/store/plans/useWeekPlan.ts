import {
  addLocalDays,
  createMealPlan,
  DAYS_PER_WEEK,
  type LocalDate,
  type MealPlan,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { type Undo, useRecordActions, useRecordsInRange, useRecordsOnDate } from '@/store';

const HOUSEHOLD_LOOKBACK_DAYS = 26 * DAYS_PER_WEEK;

interface WeekPlan {
  /** Empty, with the household size of the latest earlier plan, until the week has been saved. */
  plan: MealPlan;
  isLoading: boolean;
  savePlan: (plan: MealPlan) => Promise<Undo>;
}

export function useWeekPlan(weekStart: LocalDate): WeekPlan {
  const actions = useRecordActions();
  const week = useRecordsOnDate('mealPlan', weekStart);
  // Today uses this hook at start-up, so earlier plans are loaded only for an unsaved week.
  const isUnsaved = !week.isLoading && week.records.length === 0;
  const startDate = isUnsaved ? addLocalDays(weekStart, -HOUSEHOLD_LOOKBACK_DAYS) : weekStart;
  const { records, isLoading } = useRecordsInRange('mealPlan', startDate, weekStart);
  const latestPlan = records.at(-1)?.data;
  const plan = useMemo(
    () =>
      latestPlan?.date === weekStart
        ? latestPlan
        : createMealPlan(weekStart, latestPlan?.householdSize),
    [latestPlan, weekStart],
  );
  return {
    plan,
    isLoading,
    savePlan: (nextPlan) => actions.saveRecord('mealPlan', nextPlan, nextPlan.date),
  };
}
