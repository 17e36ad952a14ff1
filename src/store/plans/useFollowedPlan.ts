import type { AssignedMealPlan, LocalDate, MealPlan } from '@sorrel/domain';
import { useMemo } from 'react';
import { z } from 'zod';

import { defineDeviceState, type Undo, useDeviceState } from '@/store';

import { useAssignedPlans } from './useAssignedPlans';
import { useWeekPlan } from './useWeekPlan';

const planChoiceSchema = z.object({
  /** Absent for the member's own plan. */
  coachId: z.string().optional(),
  /** A plan that is assigned after this time overrides the choice. */
  seenUntil: z.number(),
});
type PlanChoice = z.infer<typeof planChoiceSchema>;

export function usePlanChoice(weekStart: LocalDate): [PlanChoice, (choice: PlanChoice) => void] {
  const choiceState = useMemo(
    () => defineDeviceState(`planChoice:${weekStart}`, planChoiceSchema, { seenUntil: 0 }),
    [weekStart],
  );
  const [choice, setChoice] = useDeviceState(choiceState);
  return [choice, setChoice];
}

export interface FollowedPlan {
  plan: MealPlan;
  isLoading: boolean;
  /** Saves only `householdSize` while a coach's plan is followed, so the member's meals survive. */
  savePlan: (plan: MealPlan) => Promise<Undo>;
  assignedPlans: readonly AssignedMealPlan[];
  /** The author of `plan`; absent for the member's own. */
  coachId: string | undefined;
  followPlan: (coachId: string | undefined) => void;
  refetchAssignedPlans: () => unknown;
}

/** The plan that Plan, Prep, Grocery and Today show: a coach's, unless the member chose their own. */
export function useFollowedPlan(weekStart: LocalDate): FollowedPlan {
  const own = useWeekPlan(weekStart);
  const { plans, isLoading, refetch } = useAssignedPlans(weekStart);
  const [choice, setChoice] = usePlanChoice(weekStart);
  const latestAssignedAt = plans[0]?.assignedAt ?? 0;
  const assigned =
    latestAssignedAt > choice.seenUntil
      ? plans[0]
      : plans.find(({ coachId }) => coachId === choice.coachId);

  const plan = useMemo(
    () => (assigned ? { ...assigned.plan, householdSize: own.plan.householdSize } : own.plan),
    [assigned, own.plan],
  );
  return {
    plan,
    isLoading: own.isLoading || isLoading,
    savePlan: (nextPlan) =>
      own.savePlan(assigned ? { ...own.plan, householdSize: nextPlan.householdSize } : nextPlan),
    assignedPlans: plans,
    coachId: assigned?.coachId,
    followPlan: (coachId) => setChoice({ coachId, seenUntil: latestAssignedAt }),
    refetchAssignedPlans: refetch,
  };
}
