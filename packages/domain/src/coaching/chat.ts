import { z } from 'zod';

import { localDateSchema } from '../dates';
import { coachKindSchema } from './coach';
import { coachPlanSchema } from './coachPlan';
import { subscriptionSchema } from './subscription';

export const MAX_MESSAGE_LENGTH = 2000;
/** Chats that a phone stores, and so the most that one request checks. */
export const MAX_CACHED_THREAD_COUNT = 50;

export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

export const chatMessageSchema = z.object({
  /** Chosen by the sender, which makes a retry idempotent. */
  id: z.string(),
  senderId: z.string(),
  /** Counts from 1 within a thread, without gaps; it is the paging and polling cursor. */
  sequence: z.number(),
  at: z.number(),
  content: z.discriminatedUnion('type', [
    z.object({ type: z.literal('text'), text: z.string() }),
    z.object({ type: z.literal('mealPlan'), weekStart: localDateSchema, averageKcal: z.number() }),
  ]),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatContent = ChatMessage['content'];

export const REMOVED_MESSAGE_CONTENT: ChatContent = {
  type: 'text',
  text: 'A moderator removed this message.',
};

const participantSchema = z.object({ id: z.string(), name: z.string() });

/** A subscription and its chat, as one of the two participants sees them. */
export const chatThreadSchema = z.object({
  id: z.string(),
  side: z.enum(['member', 'coach']),
  member: participantSchema,
  coach: participantSchema.extend({
    kind: coachKindSchema,
    photoId: z.string().optional(),
    isAvailable: z.boolean(),
  }),
  subscription: subscriptionSchema,
  /** The subscribed plan at its current price; absent once it is retired. */
  renewalPlan: coachPlanSchema.optional(),
  ownRating: z.number().optional(),
  lastMessage: chatMessageSchema.optional(),
  /** A poll returns only new messages, so this tells a phone which of its copies to redact. */
  removedMessageIds: z.array(z.string()).optional(),
  unreadCount: z.number(),
  /** `sequence` is the last message that was read, or 0. */
  peerReadReceipt: z.object({ sequence: z.number(), at: z.number() }),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;
export type ChatSide = ChatThread['side'];
export type ReadReceipt = ChatThread['peerReadReceipt'];

/** A member and a coach have one subscription and one chat thread, which share this id. */
export function getThreadId(memberId: string, coachId: string): string {
  return `${memberId}_${coachId}`;
}

/** Returns whether the thread accepts messages and its assigned plans can be opened. */
export function isThreadOpen({ subscription, coach }: ChatThread): boolean {
  return subscription.status !== 'expired' && coach.isAvailable;
}

export function redactRemovedMessages(
  messages: readonly ChatMessage[],
  { removedMessageIds }: ChatThread,
): ChatMessage[] {
  return messages.map((message) =>
    removedMessageIds?.includes(message.id)
      ? { ...message, content: REMOVED_MESSAGE_CONTENT }
      : message,
  );
}
