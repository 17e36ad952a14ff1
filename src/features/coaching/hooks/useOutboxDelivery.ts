import { useEffect } from 'react';

import { useIsOnline } from '@/services/network/useIsOnline';
import { getApiFailure, useDeviceState } from '@/store';

import { chatApi } from '../chatApi';
import {
  chatOutbox,
  type OutboxMessage,
  removeOutboxMessage,
  setFailureReason,
} from '../chatOutbox';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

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

    async function deliverMessage(message: OutboxMessage, retryDelayMs: number): Promise<void> {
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
        const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(() => void deliverMessage(message, nextDelayMs), retryDelayMs);
      }
    }

    void deliverMessage(nextMessage, FIRST_RETRY_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [nextMessage, isOnline, sendMessage, setOutbox]);
}
