import { getThreadId, isFreePlan } from '@sorrel/domain';
import { millisecondsInWeek } from 'date-fns/constants';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { announceNewClient, readMemberName } from './newClient';
import { assertCanStartPlan, type PlanSelection, readPurchasablePlan } from './purchaseCheck';
import { getSubscriptions, readParticipantSubscription } from './subscriptionDocument';
import { applySubscriptionPeriod } from './subscriptionPeriod';

export async function startFreePlan(
  context: ServerContext,
  selection: PlanSelection,
  sharesDiary: boolean,
): Promise<void> {
  const { firestore, services } = context;
  const { memberId, coachId } = selection;
  const plan = await readPurchasablePlan(context, selection);
  if (!isFreePlan(plan)) {
    throw new ApiError('FORBIDDEN', 'price_changed', `plan.priceUsd is ${plan.priceUsd}, not 0`);
  }
  const memberName = await readMemberName(firestore, memberId);
  const reference = getSubscriptions(firestore).doc(getThreadId(memberId, coachId));
  const now = services.clock.now();

  const subscription = await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    assertCanStartPlan(plan, current, now);
    const expiresAt = Math.max(now, current?.expiresAt ?? 0) + plan.weeks * millisecondsInWeek;
    const term = { expiresAt, autoRenews: false, isCancelled: false };
    const period = { memberId, coachId, memberName, plan, term, sharesDiary };
    const updated = applySubscriptionPeriod(current, period, now);
    transaction.set(reference, updated);
    return updated;
  });
  await announceNewClient(context, subscription);
}

export function cancelFreePlan(
  { firestore, services }: ServerContext,
  memberId: string,
  coachId: string,
): Promise<void> {
  const threadId = getThreadId(memberId, coachId);
  return firestore.runTransaction(async (transaction) => {
    const current = await readParticipantSubscription(firestore, memberId, threadId, transaction);
    if (!isFreePlan(current)) {
      throw new ApiError('FORBIDDEN', 'managed_by_store', 'only the store cancels a paid plan');
    }
    transaction.update(getSubscriptions(firestore).doc(threadId), {
      isCancelled: true,
      changedAt: services.clock.now(),
    });
  });
}
