import {
  calculateAttentionScore,
  type ClientSummary,
  getThreadId,
  listAttentionReasons,
  type LocalDate,
  toLocalDate,
} from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getBlockedUids } from '../blocks/blockedMembers';
import { assertCoachApproved, readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { getUserReference } from '../shared/userDocument';
import {
  countUnreadMessages,
  queryActiveSubscriptions,
  type SubscriptionDocument,
} from '../subscriptions/subscriptionDocument';
import { toSubscription } from '../subscriptions/subscriptionViews';
import { type ActivitySummary, parseActivitySummary } from '../sync';

/** Returns the activity of the members who share their diary, at one read for each. */
export async function readSharedActivity(
  firestore: Firestore,
  subscriptions: readonly SubscriptionDocument[],
): Promise<Map<string, ActivitySummary>> {
  const sharing = subscriptions.filter(({ sharesDiary }) => sharesDiary);
  if (sharing.length === 0) return new Map();
  const users = await firestore.getAll(
    ...sharing.map(({ memberId }) => getUserReference(firestore, memberId)),
  );
  const unblockedUsers = users.filter((user, index) => {
    const blockedUids = getBlockedUids(user);
    return !blockedUids.some((uid) => uid === sharing[index]?.coachId);
  });
  return new Map(unblockedUsers.map((user) => [user.id, parseActivitySummary(user.data())]));
}

export function toClientSummary(
  subscription: SubscriptionDocument,
  activity: ActivitySummary | undefined,
  today: LocalDate,
  now: number,
): ClientSummary {
  const { memberId, coachId, memberName, startedAt } = subscription;
  const unreadCount = countUnreadMessages(subscription, 'coach');
  const input = { term: subscription, startDate: toLocalDate(startedAt), unreadCount, activity };
  return {
    memberId,
    threadId: getThreadId(memberId, coachId),
    name: memberName,
    subscription: toSubscription(subscription, now),
    reasons: listAttentionReasons(input, today, now),
  };
}

/** Returns the coach's active clients, those who need attention most first. */
export async function listClients(
  { firestore, services }: ServerContext,
  coachId: string,
  today: LocalDate,
): Promise<ClientSummary[]> {
  assertCoachApproved(await readCoach(firestore, coachId));
  const now = services.clock.now();
  const { docs } = await queryActiveSubscriptions(firestore, 'coachId', coachId, now).get();
  const subscriptions = docs.map((snapshot) => snapshot.data());
  const activityByMemberId = await readSharedActivity(firestore, subscriptions);
  return subscriptions
    .map((item) => toClientSummary(item, activityByMemberId.get(item.memberId), today, now))
    .sort(
      (left, right) =>
        calculateAttentionScore(right.reasons) - calculateAttentionScore(left.reasons) ||
        left.name.localeCompare(right.name),
    );
}
