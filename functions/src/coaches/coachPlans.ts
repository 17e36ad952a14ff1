import { COACH_PLAN_LIMITS, type CoachPlanInput, getProductId } from '@sorrel/domain';

import { ApiError } from '../shared/ApiError';
import { type CoachDocument, getCoachPlan, type StoredCoachPlan } from './coachDocument';

function assertWithinLimits(plans: StoredCoachPlan[]): StoredCoachPlan[] {
  const { activeCount, totalCount } = COACH_PLAN_LIMITS;
  if (plans.filter(({ active }) => active).length > activeCount) {
    throw new ApiError('CONFLICT', 'too_many_active_plans', `at most ${activeCount} can be active`);
  }
  if (plans.length > totalCount) {
    throw new ApiError('CONFLICT', 'too_many_plans', `a coach has at most ${totalCount} plans`);
  }
  return plans;
}

function replacePlan(coach: CoachDocument, replacement: StoredCoachPlan): StoredCoachPlan[] {
  return coach.plans.map((plan) => (plan.id === replacement.id ? replacement : plan));
}

/** Returns the coach's plans with `planId` created or edited. */
export function upsertPlan(
  coach: CoachDocument,
  planId: string,
  input: CoachPlanInput,
  now: number,
): StoredCoachPlan[] {
  const plan = coach.plans.find(({ id }) => id === planId);
  if (!plan) {
    const newPlan = { ...input, id: planId, active: true, replacedAtByProductId: {} };
    return assertWithinLimits([...coach.plans, newPlan]);
  }
  const replacedAtByProductId =
    getProductId(plan) === getProductId(input)
      ? plan.replacedAtByProductId
      : { ...plan.replacedAtByProductId, [getProductId(plan)]: now };
  return replacePlan(coach, { ...plan, ...input, replacedAtByProductId });
}

export function setPlanActive(
  coach: CoachDocument,
  planId: string,
  active: boolean,
): StoredCoachPlan[] {
  return assertWithinLimits(replacePlan(coach, { ...getCoachPlan(coach, planId), active }));
}
