import { type ChatMessage, type LocalDate, toLocalDate } from '@sorrel/domain';

import type { OutboxMessage } from './chatOutbox';

export type ChatRow = { id: string; date: LocalDate; startsDay: boolean } & (
  { type: 'stored'; message: ChatMessage } | { type: 'outbox'; message: OutboxMessage }
);

/** Returns the rows of a chat, newest first, as its inverted list expects. */
export function listChatRows(
  messages: readonly ChatMessage[],
  outbox: readonly OutboxMessage[],
): ChatRow[] {
  // A poll can deliver a message whose own response was lost.
  const storedIds = new Set(messages.map(({ id }) => id));
  const rows = [
    ...messages.map((message) => ({
      type: 'stored' as const,
      message,
      date: toLocalDate(message.at),
    })),
    ...outbox
      .filter(({ id }) => !storedIds.has(id))
      .map((message) => ({
        type: 'outbox' as const,
        message,
        date: toLocalDate(message.createdAt),
      })),
  ];
  return rows
    .map((row, index) => ({
      ...row,
      id: row.message.id,
      startsDay: row.date !== rows[index - 1]?.date,
    }))
    .reverse();
}
