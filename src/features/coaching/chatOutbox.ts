import { z } from 'zod';

import { defineDeviceState } from '@/store';

export const MAX_OUTBOX_LENGTH = 20;

const outboxMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  text: z.string(),
  createdAt: z.number(),
  /** Set when the server refused the message; it is then kept until the sender decides. */
  failureReason: z.string().optional(),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

/** The messages of every thread that the server has not confirmed, oldest first. */
export const chatOutbox = defineDeviceState('chatOutbox', z.array(outboxMessageSchema), []);

export function setFailureReason(
  outbox: readonly OutboxMessage[],
  messageId: string,
  failureReason: string | undefined,
): OutboxMessage[] {
  return outbox.map((message) =>
    message.id === messageId ? { ...message, failureReason } : message,
  );
}

export function removeOutboxMessage(
  outbox: readonly OutboxMessage[],
  messageId: string,
): OutboxMessage[] {
  return outbox.filter(({ id }) => id !== messageId);
}
