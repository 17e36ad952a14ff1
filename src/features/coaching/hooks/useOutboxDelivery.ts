import { useEffect } from 'react';

import { calculateBackoffMs } from '@/services/api/calculateBackoffMs';
import { useIsOnline } from '@/services/network/useIsOnline';
import { getApiFailure, useDeviceState } from '@/store';

import { chatApi } from '../chatApi';
import {
  chatOutbox,
  type OutboxMessage,
  removeOutboxMessage,
  setFailureReason,
} from '../chatOutbox';

const BACKOFF = { initialMs: 1000, maxMs: 30_000 };

/** Sends the outbox in order, whichever screen is open. The server ignores a repeated message id. */
export function useOutboxDelivery(): void {
  const [outbox, setOutbox] = useDeviceState(chatOutbox);
  const [sendMessage] = chatApi.useSendMessageMutation();
  const isOnline = useIsOnline();
  const nextMessage = outbox.find(({ failureReason }) => failureReason === undefined);

  useEffect(() => {
    if (!nextMessage || !isOnline) return;
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function deliverMessage(message: OutboxMessage, retryCount: number): Promise<void> {
      const { id, threadId, text } = message;
      const { error } = await sendMessage({ threadId, messageId: id, text });
      if (!isCurrent) return;
      const failure = error && getApiFailure(error);
      // `not_subscribed`: the other account was deleted, so no chat is left to show the message.
      if (!failure || failure.reason === 'not_subscribed') {
        setOutbox((current) => removeOutboxMessage(current, id));
      } else if (failure.kind === 'final') {
        setOutbox((current) => setFailureReason(current, id, failure.reason ?? 'unknown'));
      } else {
        const delayMs = calculateBackoffMs(retryCount, BACKOFF);
        retryTimer = setTimeout(() => void deliverMessage(message, retryCount + 1), delayMs);
      }
    }

    void deliverMessage(nextMessage, 0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [nextMessage, isOnline, sendMessage, setOutbox]);
}
