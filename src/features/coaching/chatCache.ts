import { chatMessageSchema, chatThreadSchema } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { defineDeviceState, MAX_DEVICE_STATE_LENGTH } from '@/store/deviceState/deviceState';

export const CHAT_CACHE_LIMITS = {
  threadCount: 50,
  messageCount: 40,
  /** Also bounds how long the messages of a deleted account stay readable on this phone. */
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

/** Stores the newest messages of an open chat, and evicts the least recently opened chats. */
export function addCachedChat(chats: readonly CachedChat[], chat: CachedChat): CachedChat[] {
  const openChat = {
    ...chat,
    thread: { ...chat.thread, unreadCount: 0 },
    messages: chat.messages.slice(-CHAT_CACHE_LIMITS.messageCount),
  };
  const otherChats = removeOutdatedChats(removeCachedChat(chats, chat.thread.id), chat.cachedAt);
  let jsonLength = '[]'.length;
  return [openChat, ...otherChats].slice(0, CHAT_CACHE_LIMITS.threadCount).filter((item) => {
    jsonLength += JSON.stringify(item).length + ','.length;
    return jsonLength <= MAX_DEVICE_STATE_LENGTH;
  });
}
