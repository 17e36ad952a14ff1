import {
  canStartPlan,
  getThreadId,
  MAX_CLIENT_COUNT,
  MAX_COACH_COUNT,
  type PlanPrice,
} from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { isBlockedBetween } from '../blocks/blockedMembers';
import {
  assertCoachApproved,
  getCoachPlan,
  readCoach,
  type StoredCoachPlan,
} from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import {
  getSubscriptions,
  queryActiveSubscriptions,
  type SubscriptionDocument,
} from './subscriptionDocument';

export interface PlanSelection {
  memberId: string;
  coachId: string;
  planId: string;
}

export async function assertNotBlocked(
  firestore: Firestore,
  memberId: string,
  coachId: string,
): Promise<void> {
  if (!(await isBlockedBetween(firestore, memberId, coachId))) return;
  throw new ApiError('FORBIDDEN', 'blocked', 'one participant has blocked the other');
}

export function assertCanStartPlan(
  plan: PlanPrice,
  current: SubscriptionDocument | undefined,
  now: number,
): void {
  if (canStartPlan(plan, current, now)) return;
  throw new ApiError('CONFLICT', 'already_subscribed', 'caller has a plan with this coach');
}

async function countActiveSubscriptions(
  { firestore, services }: ServerContext,
  field: 'memberId' | 'coachId',
  uid: string,
): Promise<number> {
  const active = queryActiveSubscriptions(firestore, field, uid, services.clock.now());
  return (await active.count().get()).data().count;
}

/**
 * Returns the plan if the member may start it. This runs before the store charges: afterwards a
 * valid entitlement is honoured whatever has changed.
 */
export async function readPurchasablePlan(
  context: ServerContext,
  { memberId, coachId, planId }: PlanSelection,
): Promise<StoredCoachPlan> {
  const { firestore, services } = context;
  if (memberId === coachId) {
    throw new ApiError('FORBIDDEN', 'own_plan', 'coachId must differ from the caller');
  }
  const [coach, current, clientCount, coachCount] = await Promise.all([
    readCoach(firestore, coachId),
    getSubscriptions(firestore).doc(getThreadId(memberId, coachId)).get(),
    countActiveSubscriptions(context, 'coachId', coachId),
    countActiveSubscriptions(context, 'memberId', memberId),
    assertNotBlocked(firestore, memberId, coachId),
  ]);
  assertCoachApproved(coach);
  const plan = getCoachPlan(coach, planId);
  if (!plan.active)
    throw new ApiError('NOT_FOUND', 'plan_unavailable', `plan ${planId} is retired`);
  const now = services.clock.now();
  assertCanStartPlan(plan, current.data(), now);

  const isRenewal = (current.data()?.expiresAt ?? 0) > now;
  if (!isRenewal && clientCount >= MAX_CLIENT_COUNT) {
    throw new ApiError('CONFLICT', 'coach_full', `coach has ${clientCount} active clients`);
  }
  if (!isRenewal && coachCount >= MAX_COACH_COUNT) {
    throw new ApiError('CONFLICT', 'too_many_coaches', `caller has ${coachCount} active plans`);
  }
  return plan;
}
