import {
  addLocalDays,
  createMealPlan,
  DAYS_PER_WEEK,
  type LocalDate,
  type MealPlan,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { type Undo, useRecordActions, useRecordsInRange } from '@/store';

interface WeekPlan {
  /** Empty, with the previous week's household size, until the week has been saved. */
  plan: MealPlan;
  isLoading: boolean;
  savePlan: (plan: MealPlan) => Promise<Undo>;
}

export function useWeekPlan(weekStart: LocalDate): WeekPlan {
  const actions = useRecordActions();
  const previousWeekStart = addLocalDays(weekStart, -DAYS_PER_WEEK);
  const { records, isLoading } = useRecordsInRange('mealPlan', previousWeekStart, weekStart);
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
