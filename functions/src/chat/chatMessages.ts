import { type ChatContent, type ChatMessage, getThreadId } from '@sorrel/domain';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { assertCoachApproved, type CoachDocument, readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { pushToMember } from '../push/pushTokens';
import { ApiError } from '../shared/ApiError';
import { readMemberName } from '../subscriptions/newClient';
import { assertNotBlocked } from '../subscriptions/purchaseCheck';
import {
  assertCoachingAccess,
  getChatSide,
  getLastSequence,
  getSubscriptions,
  readParticipantSubscription,
  type SubscriptionDocument,
} from '../subscriptions/subscriptionDocument';

export function getMessages(
  firestore: Firestore,
  threadId: string,
): CollectionReference<ChatMessage> {
  const messages = getSubscriptions(firestore).doc(threadId).collection('messages');
  return messages as CollectionReference<ChatMessage>;
}

/** Throws `NOT_FOUND` unless `uid` takes part in the thread and the message exists. */
export async function readChatMessage(
  firestore: Firestore,
  uid: string,
  threadId: string,
  messageId: string,
): Promise<ChatMessage> {
  await readParticipantSubscription(firestore, uid, threadId);
  const message = (await getMessages(firestore, threadId).doc(messageId).get()).data();
  if (!message) throw new ApiError('NOT_FOUND', 'not_found', `no message has id ${messageId}`);
  return message;
}

/** The push quotes no text, because it can appear on a lock screen. */
function notifyRecipient(
  context: ServerContext,
  { memberId, coachId, memberName }: SubscriptionDocument,
  coach: CoachDocument,
  { senderId, content }: ChatMessage,
): Promise<void> {
  const isFromCoach = senderId === coachId;
  return pushToMember(context, isFromCoach ? memberId : coachId, {
    category: 'coaching',
    title: isFromCoach ? coach.name : memberName,
    body: content.type === 'mealPlan' ? 'Sent you a meal plan' : 'Sent you a message',
    target: { screen: 'Chat', params: { threadId: getThreadId(memberId, coachId) } },
  });
}

interface MessageDraft {
  threadId: string;
  messageId: string;
  senderId: string;
  content: ChatContent;
}

/**
 * Appends a message and notifies its recipient. A repeated `messageId` returns the stored message
 * and has no other effect. `writeAttachment` runs in the transaction that stores the message.
 */
export async function sendChatMessage(
  context: ServerContext,
  { threadId, messageId, senderId, content }: MessageDraft,
  writeAttachment?: (transaction: Transaction) => void,
): Promise<ChatMessage> {
  const { firestore, services } = context;
  const { memberId, coachId } = await readParticipantSubscription(firestore, senderId, threadId);
  const coach = await readCoach(firestore, coachId);
  assertCoachApproved(coach);
  await assertNotBlocked(firestore, memberId, coachId);
  // The coach's copy of the member's name follows a rename.
  const memberName = await readMemberName(firestore, memberId);
  const messageReference = getMessages(firestore, threadId).doc(messageId);

  const { message, subscription } = await firestore.runTransaction(async (transaction) => {
    const current = await readParticipantSubscription(firestore, senderId, threadId, transaction);
    const storedMessage = (await transaction.get(messageReference)).data();
    if (storedMessage) return { message: storedMessage };

    const at = services.clock.now();
    assertCoachingAccess(current, at);
    const sequence = getLastSequence(current) + 1;
    const newMessage = { id: messageId, senderId, sequence, at, content };
    transaction.create(messageReference, newMessage);
    transaction.update(getSubscriptions(firestore).doc(threadId), {
      memberName,
      lastMessage: newMessage,
      lastActivityAt: at,
      changedAt: at,
      readReceipts: { ...current.readReceipts, [getChatSide(current, senderId)]: { sequence, at } },
    });
    writeAttachment?.(transaction);
    return { message: newMessage, subscription: { ...current, memberName } };
  });
  if (subscription) await notifyRecipient(context, subscription, coach, message);
  return message;
}

/** Advances the caller's read receipt to `sequence`; it never moves back. */
export function markThreadRead(
  { firestore, services }: ServerContext,
  uid: string,
  threadId: string,
  sequence: number,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const current = await readParticipantSubscription(firestore, uid, threadId, transaction);
    const side = getChatSide(current, uid);
    const receipt = {
      sequence: Math.min(sequence, getLastSequence(current)),
      at: services.clock.now(),
    };
    if (receipt.sequence <= current.readReceipts[side].sequence) return;
    transaction.update(getSubscriptions(firestore).doc(threadId), {
      changedAt: receipt.at,
      readReceipts: { ...current.readReceipts, [side]: receipt },
    });
  });
}
