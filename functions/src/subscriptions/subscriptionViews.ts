import {
  type ChatThread,
  getSubscriptionStatus,
  getThreadId,
  type Subscription,
} from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { type CoachDocument, readCoachesById } from '../coaches/coachDocument';
import { toCoachPlan } from '../coaches/coachViews';
import {
  countUnreadMessages,
  getChatSide,
  type SubscriptionDocument,
} from './subscriptionDocument';

export function toSubscription(subscription: SubscriptionDocument, now: number): Subscription {
  return {
    planId: subscription.planId,
    planTitle: subscription.planTitle,
    weeks: subscription.weeks,
    priceUsd: subscription.priceUsd,
    status: getSubscriptionStatus(subscription, now),
    startedAt: subscription.startedAt,
    expiresAt: subscription.expiresAt,
    autoRenews: subscription.autoRenews,
    isCancelled: subscription.isCancelled,
    sharesDiary: subscription.sharesDiary,
  };
}

export function toChatThread(
  subscription: SubscriptionDocument,
  coach: CoachDocument,
  uid: string,
  now: number,
): ChatThread {
  const side = getChatSide(subscription, uid);
  const renewalPlan = coach.plans.find(({ id, active }) => active && id === subscription.planId);
  return {
    id: getThreadId(subscription.memberId, subscription.coachId),
    side,
    member: { id: subscription.memberId, name: subscription.memberName },
    coach: {
      id: coach.userId,
      name: coach.name,
      kind: coach.kind,
      photoId: coach.photoId,
      isAvailable: coach.status === 'approved',
    },
    subscription: toSubscription(subscription, now),
    renewalPlan: renewalPlan && toCoachPlan(renewalPlan),
    // A coach sees only the average, so that a member can rate honestly.
    ownRating: side === 'member' ? subscription.rating : undefined,
    lastMessage: subscription.lastMessage,
    removedMessageIds: subscription.removedMessageIds,
    unreadCount: countUnreadMessages(subscription, side),
    peerReadReceipt: subscription.readReceipts[side === 'member' ? 'coach' : 'member'],
  };
}

/** A suspended coach loses access to their clients' chats; the clients keep their history. */
export function canReadThread(coach: CoachDocument, uid: string): boolean {
  return uid !== coach.userId || coach.status === 'approved';
}

export async function readChatThreads(
  firestore: Firestore,
  subscriptions: readonly SubscriptionDocument[],
  uid: string,
  now: number,
): Promise<ChatThread[]> {
  const coachIds = subscriptions.map(({ coachId }) => coachId);
  const coaches = await readCoachesById(firestore, coachIds);
  return subscriptions.flatMap((subscription) => {
    const coach = coaches.get(subscription.coachId);
    return coach && canReadThread(coach, uid) ? [toChatThread(subscription, coach, uid, now)] : [];
  });
}
