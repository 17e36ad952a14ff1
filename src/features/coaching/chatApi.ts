import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { type ChatMessage, type ChatThread, redactRemovedMessages } from '@sorrel/domain';

import { callProcedure } from '@/store';

import { coachingApi } from './coachingApi';

const CHAT_CACHE_SECONDS = 3600;

interface PollInput {
  threadId: string;
  afterSequence?: number;
}

interface ChatState {
  thread: ChatThread;
  /** Oldest first. */
  messages: ChatMessage[];
  /** Only a poll advances this: a message that was just sent can follow one not yet received. */
  polledSequence: number;
}

function addMessages(chat: ChatState, messages: readonly ChatMessage[]): void {
  const knownIds = new Set(chat.messages.map(({ id }) => id));
  const newMessages = messages.filter(({ id }) => !knownIds.has(id));
  if (newMessages.length === 0) return;
  chat.messages = [...chat.messages, ...newMessages].sort(
    (left, right) => left.sequence - right.sequence,
  );
}

/** One cache entry for each thread accumulates its polls, earlier pages and sent messages. */
const pollApi = coachingApi.injectEndpoints({
  endpoints: (build) => ({
    pollChat: build.query<ChatState, PollInput>({
      ...callProcedure((api) => async (input: PollInput) => {
        const { thread, messages } = await api.chat.poll.query(input);
        const polledSequence = messages.at(-1)?.sequence ?? input.afterSequence ?? 0;
        return { thread, messages, polledSequence };
      }),
      serializeQueryArgs: ({ queryArgs }) => ({ threadId: queryArgs.threadId }),
      forceRefetch: ({ currentArg, previousArg }) =>
        currentArg?.afterSequence !== previousArg?.afterSequence,
      merge(chat, { thread, messages, polledSequence }) {
        if (thread.removedMessageIds?.length !== chat.thread.removedMessageIds?.length) {
          chat.messages = redactRemovedMessages(chat.messages, thread);
        }
        chat.thread = copyWithStructuralSharing(chat.thread, thread);
        chat.polledSequence = polledSequence;
        addMessages(chat, messages);
      },
      keepUnusedDataFor: CHAT_CACHE_SECONDS,
      providesTags: ['Chat'],
    }),
  }),
});

function createCacheUpdate(
  threadId: string,
  messages: readonly ChatMessage[],
): ReturnType<typeof pollApi.util.updateQueryData> {
  return pollApi.util.updateQueryData('pollChat', { threadId }, (chat) =>
    addMessages(chat, messages),
  );
}

export const chatApi = pollApi.injectEndpoints({
  endpoints: (build) => ({
    loadEarlierMessages: build.mutation({
      ...callProcedure((api) => api.chat.listEarlierMessages.query),
      async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) dispatch(createCacheUpdate(threadId, result.data));
      },
    }),
    sendMessage: build.mutation({
      ...callProcedure((api) => api.chat.send.mutate),
      async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) dispatch(createCacheUpdate(threadId, [result.data]));
      },
    }),
    markThreadRead: build.mutation({
      ...callProcedure((api) => api.chat.markRead.mutate),
      invalidatesTags: ['Threads'],
    }),
  }),
});
