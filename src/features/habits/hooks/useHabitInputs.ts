import {
  addLocalDays,
  getRangeStart,
  HABIT_LOG_DAYS,
  type HabitContext,
  type LocalDate,
} from '@sorrel/domain';
import { useMemo } from 'react';

import {
  useProfile,
  useProgressDays,
  useRecords,
  useRecordsInRange,
  useStepGoal,
  useTargets,
} from '@/store';

type HabitInputs = Pick<HabitContext, 'days' | 'goals' | 'diet'>;

/** Returns the week of logs before `date` with the member's goals, or `undefined` while loading. */
export function useHabitInputs(date: LocalDate): HabitInputs | undefined {
  const endDate = addLocalDays(date, -1);
  const progress = useProgressDays(endDate, HABIT_LOG_DAYS);
  const water = useRecordsInRange('waterEntry', getRangeStart(endDate, HABIT_LOG_DAYS), endDate);
  const isStepGoalLoading = useRecords('stepGoal').isLoading;
  const stepGoal = useStepGoal();
  const targets = useTargets(date);
  const profile = useProfile();

  return useMemo(() => {
    if (progress.isLoading || water.isLoading || isStepGoalLoading) return undefined;
    const sumWaterMl = (waterDate: LocalDate): number =>
      water.records.reduce((sum, { data }) => sum + (data.date === waterDate ? data.ml : 0), 0);
    return {
      days: progress.days.map(({ date: dayDate, total, steps }) => ({
        kcal: total?.kcal,
        proteinG: total?.protein,
        fiberG: total?.fiber,
        loggedSlotCount: total?.slotCount,
        waterMl: sumWaterMl(dayDate) || undefined,
        steps,
      })),
      goals: {
        kcal: targets.kcalTarget,
        proteinG: targets.proteinG,
        waterMl: targets.waterMl,
        steps: stepGoal,
      },
      diet: profile,
    };
  }, [progress, water, isStepGoalLoading, stepGoal, targets, profile]);
}
