import {
  chatMessageSchema,
  type ChatThread,
  chatThreadSchema,
  MAX_CACHED_THREAD_COUNT,
  redactRemovedMessages,
} from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { defineDeviceState, MAX_DEVICE_STATE_LENGTH } from '@/store/deviceState/deviceState';

export const CHAT_CACHE_LIMITS = {
  threadCount: MAX_CACHED_THREAD_COUNT,
  messageCount: 40,
  ageMs: 30 * millisecondsInDay,
} as const;

const cachedChatSchema = z.object({
  thread: chatThreadSchema,
  /** Oldest first. */
  messages: z.array(chatMessageSchema),
  cachedAt: z.number(),
});
export type CachedChat = z.infer<typeof cachedChatSchema>;

/** The chats that were opened on this phone, the most recently opened first. */
export const chatCache = defineDeviceState('chatCache', z.array(cachedChatSchema), []);

export function removeOutdatedChats(chats: readonly CachedChat[], now: number): CachedChat[] {
  return chats.filter(({ cachedAt }) => now - cachedAt <= CHAT_CACHE_LIMITS.ageMs);
}

export function removeCachedChat(chats: readonly CachedChat[], threadId: string): CachedChat[] {
  return chats.filter(({ thread }) => thread.id !== threadId);
}

function applySizeLimits(chats: readonly CachedChat[]): CachedChat[] {
  let jsonLength = '[]'.length;
  return chats.slice(0, CHAT_CACHE_LIMITS.threadCount).filter((chat) => {
    jsonLength += JSON.stringify(chat).length + ','.length;
    return jsonLength <= MAX_DEVICE_STATE_LENGTH;
  });
}

/**
 * Applies the server's answer for `requestedIds`: a chat that `threads` omits is removed, and a
 * message that a moderator removed is redacted.
 */
export function applyServerRemovals(
  chats: readonly CachedChat[],
  requestedIds: readonly string[],
  threads: readonly ChatThread[],
): CachedChat[] {
  const readableChats = chats.flatMap((chat) => {
    const thread = threads.find(({ id }) => id === chat.thread.id);
    if (!thread) return requestedIds.includes(chat.thread.id) ? [] : [chat];
    const messages = redactRemovedMessages(chat.messages, thread);
    return [{ ...chat, thread: { ...chat.thread, lastMessage: messages.at(-1) }, messages }];
  });
  return applySizeLimits(readableChats);
}

/** Stores the newest messages of an open chat, and evicts the least recently opened chats. */
export function addCachedChat(chats: readonly CachedChat[], chat: CachedChat): CachedChat[] {
  const openChat = {
    ...chat,
    thread: { ...chat.thread, unreadCount: 0 },
    messages: chat.messages.slice(-CHAT_CACHE_LIMITS.messageCount),
  };
  const otherChats = removeOutdatedChats(removeCachedChat(chats, chat.thread.id), chat.cachedAt);
  return applySizeLimits([openChat, ...otherChats]);
}
