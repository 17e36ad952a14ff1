import {
  type ChatMessage,
  type ChatSide,
  hasCoachingAccess,
  MAX_CLIENT_COUNT,
  type PlanPrice,
  type ReadReceipt,
  type SubscriptionTerm,
} from '@sorrel/domain';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';

/** A purchase that was already paid is honoured, so a practice can exceed `MAX_CLIENT_COUNT`. */
export const MAX_ACTIVE_QUERY_COUNT = 2 * MAX_CLIENT_COUNT;

/**
 * One member's relationship with one coach, over every plan that they buy. It also holds the state
 * of their chat, so that one read answers an idle poll and one query fills the client list.
 */
export interface SubscriptionDocument extends SubscriptionTerm, PlanPrice {
  memberId: string;
  coachId: string;
  participantIds: string[];
  memberName: string;
  planId: string;
  planTitle: string;
  startedAt: number;
  /** The end of the last paid period, or 0. A free plan extends only `expiresAt`. */
  paidUntil: number;
  /** `signedAt` of the newest mirrored entitlement, or 0. */
  entitlementSignedAt: number;
  /** The transaction of the period that ends at `paidUntil`. */
  transactionId?: string;
  sharesDiary: boolean;
  rating?: number;
  lastMessage?: ChatMessage;
  removedMessageIds?: string[];
  lastActivityAt: number;
  /** Set by every write that changes this client's row in the coach's list. */
  changedAt?: number;
  readReceipts: Record<ChatSide, ReadReceipt>;
}

export function getSubscriptions(firestore: Firestore): CollectionReference<SubscriptionDocument> {
  return firestore.collection('subscriptions') as CollectionReference<SubscriptionDocument>;
}

export function queryActiveSubscriptions(
  firestore: Firestore,
  field: 'memberId' | 'coachId',
  uid: string,
  now: number,
): Query<SubscriptionDocument> {
  return getSubscriptions(firestore)
    .where(field, '==', uid)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(MAX_ACTIVE_QUERY_COUNT);
}

/** A subscription of other people is reported exactly like one that does not exist. */
export async function readParticipantSubscription(
  firestore: Firestore,
  uid: string,
  threadId: string,
  transaction?: Transaction,
): Promise<SubscriptionDocument> {
  const reference = getSubscriptions(firestore).doc(threadId);
  const subscription = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!subscription?.participantIds.includes(uid)) {
    throw new ApiError('NOT_FOUND', 'not_subscribed', `caller has no subscription ${threadId}`);
  }
  return subscription;
}

export function assertCoachingAccess(subscription: SubscriptionDocument, now: number): void {
  if (hasCoachingAccess(subscription, now)) return;
  throw new ApiError(
    'FORBIDDEN',
    'subscription_expired',
    `subscription expired at ${subscription.expiresAt}`,
  );
}

export function getChatSide({ memberId }: SubscriptionDocument, uid: string): ChatSide {
  return uid === memberId ? 'member' : 'coach';
}

export function getLastSequence({ lastMessage }: SubscriptionDocument): number {
  return lastMessage?.sequence ?? 0;
}

/** Sending advances the sender's own receipt, so every later message is from the other side. */
export function countUnreadMessages(subscription: SubscriptionDocument, side: ChatSide): number {
  return getLastSequence(subscription) - subscription.readReceipts[side].sequence;
}

/** A cancelled plan counts until it expires; a free plan never does. */
export async function hasActivePaidSubscription(
  firestore: Firestore,
  memberId: string,
  now: number,
): Promise<boolean> {
  const paidSubscriptions = getSubscriptions(firestore)
    .where('memberId', '==', memberId)
    .where('paidUntil', '>', now);
  return !(await paidSubscriptions.limit(1).get()).empty;
}
