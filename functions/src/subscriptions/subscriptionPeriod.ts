import { type CoachPlan, hasCoachingAccess, type SubscriptionTerm } from '@sorrel/domain';

import type { SubscriptionDocument } from './subscriptionDocument';

interface SubscriptionPeriod {
  memberId: string;
  coachId: string;
  memberName: string;
  plan: Pick<CoachPlan, 'id' | 'title' | 'weeks' | 'priceUsd'>;
  term: SubscriptionTerm;
  /** Absent when the member was not asked, as in a renewal or a restore. */
  sharesDiary: boolean | undefined;
}

/** Returns `current`, or a new subscription, with `period` applied. The chat and rating carry over. */
export function applySubscriptionPeriod(
  current: SubscriptionDocument | undefined,
  { memberId, coachId, memberName, plan, term, sharesDiary }: SubscriptionPeriod,
  now: number,
): SubscriptionDocument {
  const emptyReceipt = { sequence: 0, at: now };
  const isContinued = current !== undefined && hasCoachingAccess(current, now);
  return {
    paidUntil: 0,
    entitlementSignedAt: 0,
    readReceipts: { member: emptyReceipt, coach: emptyReceipt },
    ...current,
    ...term,
    memberId,
    coachId,
    participantIds: [memberId, coachId],
    memberName,
    planId: plan.id,
    planTitle: plan.title,
    weeks: plan.weeks,
    priceUsd: plan.priceUsd,
    startedAt: isContinued ? current.startedAt : now,
    lastActivityAt: isContinued ? current.lastActivityAt : now,
    changedAt: now,
    sharesDiary: sharesDiary ?? current?.sharesDiary ?? false,
  };
}
