import { messageTextSchema } from '@sorrel/domain';
import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useServices } from '@/services/ServicesContext';
import { defineDeviceState, useDeviceState } from '@/store';

import { chatOutbox, MAX_OUTBOX_LENGTH } from '../chatOutbox';

interface ChatDraft {
  text: string;
  setText: (text: string) => void;
  isOutboxFull: boolean;
  canSend: boolean;
  /** Moves the draft to the outbox. */
  sendDraft: () => void;
}

export function useChatDraft(threadId: string): ChatDraft {
  const { clock } = useServices();
  const draftState = useMemo(
    () => defineDeviceState(`chatDraft:${threadId}`, z.string(), ''),
    [threadId],
  );
  const [text, setText] = useDeviceState(draftState);
  const [outbox, setOutbox] = useDeviceState(chatOutbox);
  const isOutboxFull = outbox.length >= MAX_OUTBOX_LENGTH;
  // Stable for one draft, so a double tap within one render queues it once.
  const message = useMemo(
    () => ({ id: createUuid(), threadId, text: messageTextSchema.safeParse(text).data ?? '' }),
    [threadId, text],
  );

  function sendDraft(): void {
    setOutbox((current) =>
      current.some(({ id }) => id === message.id)
        ? current
        : [...current, { ...message, createdAt: clock.now() }],
    );
    setText('');
  }

  return { text, setText, isOutboxFull, canSend: message.text !== '' && !isOutboxFull, sendDraft };
}
