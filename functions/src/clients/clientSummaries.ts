import {
  type ClientSummary,
  getThreadId,
  hasCoachingAccess,
  listAttentionReasons,
  type LocalDate,
  sortClients,
  toLocalDate,
} from '@sorrel/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getBlockedUids } from '../blocks/blockedMembers';
import { assertCoachApproved, readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { getUserReference } from '../shared/userDocument';
import {
  countUnreadMessages,
  getSubscriptions,
  MAX_ACTIVE_QUERY_COUNT,
  queryActiveSubscriptions,
  type SubscriptionDocument,
} from '../subscriptions/subscriptionDocument';
import { toSubscription } from '../subscriptions/subscriptionViews';
import { type ActivitySummary, parseActivitySummary } from '../sync';

/** A write becomes visible some time after its `changedAt`, when its transaction commits. */
const COMMIT_MARGIN_MS = 10_000;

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
    computedAt: now,
  };
}

function queryChangedSubscriptions(
  firestore: Firestore,
  coachId: string,
  changedAfter: number,
): Query<SubscriptionDocument> {
  return getSubscriptions(firestore)
    .where('coachId', '==', coachId)
    .where('changedAt', '>', changedAfter - COMMIT_MARGIN_MS)
    .orderBy('changedAt', 'desc')
    .limit(MAX_ACTIVE_QUERY_COUNT);
}

/**
 * Returns the coach's active clients. With `changedAfter`, returns only the clients whose chat or
 * subscription has changed since, including any whose plan has ended.
 */
export async function listClients(
  { firestore, services }: ServerContext,
  coachId: string,
  { today, changedAfter }: { today: LocalDate; changedAfter?: number },
): Promise<ClientSummary[]> {
  assertCoachApproved(await readCoach(firestore, coachId));
  const now = services.clock.now();
  const query =
    changedAfter === undefined
      ? queryActiveSubscriptions(firestore, 'coachId', coachId, now)
      : queryChangedSubscriptions(firestore, coachId, changedAfter);
  const subscriptions = (await query.get()).docs.map((snapshot) => snapshot.data());
  const activityByMemberId = await readSharedActivity(
    firestore,
    subscriptions.filter((subscription) => hasCoachingAccess(subscription, now)),
  );
  return sortClients(
    subscriptions.map((item) =>
      toClientSummary(item, activityByMemberId.get(item.memberId), today, now),
    ),
  );
}
