import { useIsFocused } from '@react-navigation/native';
import type { ChatThread } from '@sorrel/domain';
import { useEffect, useMemo } from 'react';

import { getApiFailure, useDeviceState } from '@/store';

import { chatApi } from '../chatApi';
import { chatOutbox } from '../chatOutbox';
import { type ChatRow, listChatRows } from '../chatRows';
import { useCachedChat } from './useChatCache';

/** With a round trip, a new message appears within three seconds. */
const POLL_INTERVAL_MS = 1500;

export interface Chat {
  thread: ChatThread | undefined;
  rows: ChatRow[];
  query: { isError: boolean; isFetching: boolean; error?: unknown; refetch: () => unknown };
  /** The server denies access, as after the other account is deleted. */
  isRefused: boolean;
  /** Absent once the first message is loaded. */
  loadEarlier: (() => PromiseLike<{ error?: unknown }>) | undefined;
  isLoadingEarlier: boolean;
}

export function useChat(threadId: string): Chat {
  const isFocused = useIsFocused();
  const { data, isError, isFetching, error, unreadSeenAt } =
    chatApi.endpoints.pollChat.useQueryState(
      { threadId },
      {
        // An idle poll changes none of these values, so it renders nothing.
        selectFromResult: (result) => ({
          data: result.currentData,
          isError: result.isError,
          error: result.error,
          isFetching: result.isFetching && !result.currentData,
          unreadSeenAt: result.currentData?.thread.unreadCount
            ? result.fulfilledTimeStamp
            : undefined,
        }),
      },
    );
  const { kind, code } = getApiFailure(error);
  const isRefused = kind === 'final' && code !== 'UNAUTHORIZED';
  const history = useCachedChat(threadId, data, isRefused);
  const polledSequence = data?.polledSequence;
  const { refetch } = chatApi.endpoints.pollChat.useQuerySubscription(
    { threadId, afterSequence: polledSequence },
    {
      pollingInterval: isFocused && history && !isRefused ? POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
    },
  );
  const [loadEarlierMessages, earlierRequest] = chatApi.useLoadEarlierMessagesMutation();
  const [markThreadRead] = chatApi.useMarkThreadReadMutation();
  const [outbox] = useDeviceState(chatOutbox);

  // Repeats at each poll that reports unread messages, so a receipt that was lost is sent again.
  useEffect(() => {
    if (!isFocused || unreadSeenAt === undefined || polledSequence === undefined) return;
    void markThreadRead({ threadId, sequence: polledSequence });
  }, [isFocused, unreadSeenAt, polledSequence, threadId, markThreadRead]);

  const messages = history?.messages;
  const rows = useMemo(
    () =>
      listChatRows(
        messages ?? [],
        outbox.filter((message) => message.threadId === threadId),
      ),
    [messages, outbox, threadId],
  );

  // An earlier page is merged into the polled chat, so the cached copy cannot load one.
  const beforeSequence = data?.messages[0]?.sequence ?? 1;
  return {
    thread: history?.thread,
    rows,
    query: { isError, isFetching, error, refetch },
    isRefused,
    loadEarlier:
      beforeSequence > 1 ? () => loadEarlierMessages({ threadId, beforeSequence }) : undefined,
    isLoadingEarlier: earlierRequest.isLoading,
  };
}
