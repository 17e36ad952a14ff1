import {
  type ChatMessage,
  type ChatThread,
  MAX_CACHED_THREAD_COUNT,
  messageTextSchema,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';
import { pageCursorSchema, readPage } from '../shared/paging';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import {
  getSubscriptions,
  readParticipantSubscription,
  type SubscriptionDocument,
} from '../subscriptions/subscriptionDocument';
import { canReadThread, readChatThreads, toChatThread } from '../subscriptions/subscriptionViews';
import { activeProcedure, createRouter, memberProcedure } from '../trpc';
import { getMessages, markThreadRead, sendChatMessage } from './chatMessages';

export const MESSAGE_PAGE_SIZE = 40;
const THREAD_PAGE_SIZE = 30;
const SEND_RATE_LIMIT = { name: 'chatSend', maxCount: 60, windowMs: millisecondsInMinute };

const threadInputSchema = z.object({ threadId: documentIdSchema });
const sequenceSchema = z.int().nonnegative();

async function readThread(
  { firestore, services }: ServerContext,
  uid: string,
  threadId: string,
): Promise<ChatThread> {
  const subscription = await readParticipantSubscription(firestore, uid, threadId);
  const coach = await readCoach(firestore, subscription.coachId);
  if (!canReadThread(coach, uid)) {
    throw new ApiError('FORBIDDEN', 'role_required', `coach status is "${coach.status}"`);
  }
  return toChatThread(subscription, coach, uid, services.clock.now());
}

/** Returns at most one page of the messages in (`afterSequence`, `lastSequence`], oldest first. */
async function readMessages(
  { firestore }: ServerContext,
  threadId: string,
  afterSequence: number,
  lastSequence: number,
): Promise<ChatMessage[]> {
  if (lastSequence <= afterSequence) return [];
  const { docs } = await getMessages(firestore, threadId)
    .orderBy('sequence')
    .startAfter(afterSequence)
    .endAt(lastSequence)
    .limit(MESSAGE_PAGE_SIZE)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

export const chatRouter = createRouter({
  /** The caller's threads on either side, the most recently active first. */
  listThreads: memberProcedure
    .input(z.object({ cursor: pageCursorSchema.optional() }))
    .query(async ({ ctx, input }) => {
      const { firestore, caller, services } = ctx;
      const { items, nextCursor } = await readPage(
        getSubscriptions(firestore).where('participantIds', 'array-contains', caller.uid),
        {
          sortField: 'lastActivityAt',
          direction: 'desc',
          pageSize: THREAD_PAGE_SIZE,
          cursor: input.cursor,
        },
      );
      const subscriptions = items.map((snapshot) => snapshot.data() as SubscriptionDocument);
      return {
        items: await readChatThreads(firestore, subscriptions, caller.uid, services.clock.now()),
        nextCursor,
      };
    }),

  /** Returns those of `threadIds` that the caller can still read. */
  getThreads: memberProcedure
    .input(z.object({ threadIds: z.array(documentIdSchema).min(1).max(MAX_CACHED_THREAD_COUNT) }))
    .query(async ({ ctx, input }) => {
      const { firestore, caller, services } = ctx;
      const references = input.threadIds.map((id) => getSubscriptions(firestore).doc(id));
      const subscriptions = (await firestore.getAll(...references))
        .flatMap((snapshot) => (snapshot.data() as SubscriptionDocument | undefined) ?? [])
        .filter(({ participantIds }) => participantIds.includes(caller.uid));
      return readChatThreads(firestore, subscriptions, caller.uid, services.clock.now());
    }),

  /** Returns the messages that follow `afterSequence`, or the newest page without it. */
  poll: memberProcedure
    .input(threadInputSchema.extend({ afterSequence: sequenceSchema.optional() }))
    .query(async ({ ctx, input }) => {
      const thread = await readThread(ctx, ctx.caller.uid, input.threadId);
      const lastSequence = thread.lastMessage?.sequence ?? 0;
      const afterSequence = input.afterSequence ?? Math.max(0, lastSequence - MESSAGE_PAGE_SIZE);
      return { thread, messages: await readMessages(ctx, thread.id, afterSequence, lastSequence) };
    }),

  listEarlierMessages: memberProcedure
    .input(threadInputSchema.extend({ beforeSequence: sequenceSchema }))
    .query(async ({ ctx, input }) => {
      const thread = await readThread(ctx, ctx.caller.uid, input.threadId);
      const lastSequence = input.beforeSequence - 1;
      return readMessages(ctx, thread.id, lastSequence - MESSAGE_PAGE_SIZE, lastSequence);
    }),

  send: activeProcedure
    .input(threadInputSchema.extend({ messageId: z.uuid(), text: messageTextSchema }))
    .mutation(async ({ ctx, input: { threadId, messageId, text } }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, SEND_RATE_LIMIT);
      const content = { type: 'text', text } as const;
      return sendChatMessage(ctx, { threadId, messageId, senderId: ctx.caller.uid, content });
    }),

  markRead: memberProcedure
    .input(threadInputSchema.extend({ sequence: sequenceSchema }))
    .mutation(({ ctx, input }) =>
      markThreadRead(ctx, ctx.caller.uid, input.threadId, input.sequence),
    ),
});
