import { type ChatThread, MAX_MESSAGE_LENGTH, REMOVED_MESSAGE_CONTENT } from '@sorrel/domain';

import { MAX_DEVICE_STATE_LENGTH } from '@/store/deviceState/deviceState';

import {
  addCachedChat,
  applyServerRemovals,
  type CachedChat,
  CHAT_CACHE_LIMITS,
} from './chatCache';

function createChat(id: string, { messageCount = 1, text = 'Hello', cachedAt = 0 } = {}) {
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    id: `${id}-${index}`,
    senderId: 'coach',
    sequence: index + 1,
    at: 0,
    content: { type: 'text', text } as const,
  }));
  return { thread: { id } as ChatThread, messages, cachedAt };
}

const createChats = (count: number, options?: Parameters<typeof createChat>[1]) =>
  Array.from({ length: count }, (_, index) => createChat(String(index), options));
const cacheChats = (chats: CachedChat[]) => chats.reduce<CachedChat[]>(addCachedChat, []);
const listIds = (chats: CachedChat[]) => chats.map(({ thread }) => thread.id);

test('a chat keeps only its newest messages', () => {
  const [chat] = cacheChats([
    createChat('a', { messageCount: CHAT_CACHE_LIMITS.messageCount + 1 }),
  ]);
  expect(chat?.messages[0]?.sequence).toBe(2);
});

test('a chat that is opened again replaces its earlier copy', () => {
  expect(listIds(cacheChats(['a', 'b', 'a'].map((id) => createChat(id))))).toEqual(['a', 'b']);
});

test('the least recently opened chat is evicted', () => {
  expect(listIds(cacheChats(createChats(CHAT_CACHE_LIMITS.threadCount + 1))).at(-1)).toBe('1');
});

test('an outdated chat is evicted', () => {
  const chats = [createChat('a'), createChat('b', { cachedAt: CHAT_CACHE_LIMITS.ageMs + 1 })];
  expect(listIds(cacheChats(chats))).toEqual(['b']);
});

test('chats of the longest messages fit the limit of a device state', () => {
  const options = { messageCount: 40, text: 'a'.repeat(MAX_MESSAGE_LENGTH) };
  const chats = cacheChats(createChats(5, options));
  expect(listIds(chats)).toEqual(['4', '3', '2']);
  expect(JSON.stringify(chats).length).toBeLessThanOrEqual(MAX_DEVICE_STATE_LENGTH);
});

test('a chat that the server no longer returns is removed', () => {
  const threads = [createChat('a').thread];
  const chats = applyServerRemovals([createChat('a'), createChat('b')], ['a', 'b'], threads);
  expect(listIds(chats)).toEqual(['a']);
});

test('a chat that was opened during the request is kept', () => {
  expect(listIds(applyServerRemovals([createChat('b')], ['a'], []))).toEqual(['b']);
});

test('a message that a moderator removed is redacted, in the preview too', () => {
  const chat = createChat('a', { messageCount: 2 });
  const thread = { ...chat.thread, removedMessageIds: ['a-1'] };
  expect(applyServerRemovals([chat], ['a'], [thread])).toMatchObject([
    {
      thread: { lastMessage: { content: REMOVED_MESSAGE_CONTENT } },
      messages: [{ content: { text: 'Hello' } }, { content: REMOVED_MESSAGE_CONTENT }],
    },
  ]);
});
