import { MAX_MESSAGE_LENGTH } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import { readChatMessage, sendChatMessage } from '../../../functions/src/chat/chatMessages';
import { MESSAGE_PAGE_SIZE } from '../../../functions/src/chat/chatRouter';
import { registerPushToken } from '../../../functions/src/push/pushTokens';
import { getUserReference } from '../../../functions/src/shared/userDocument';
import { createTestBackend, type TestUser } from '../../support/backend';
import {
  buyPaidPlan,
  createTestCoach,
  PLAN_LENGTH_MS,
  type TestCoach,
} from '../../support/coaching';

const backend = createTestBackend();
afterAll(() => backend.close());

let coach: TestCoach;
let member: TestUser;
let threadId: string;

beforeEach(async () => {
  [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
  threadId = await buyPaidPlan(backend, member, coach);
});

const sendText = (sender: TestUser, text: string, messageId: string = randomUUID()) =>
  sender.api.chat.send({ threadId, messageId, text });
const readThread = async (reader: TestUser) => (await reader.api.chat.poll({ threadId })).thread;

test('a poll returns only the messages after its cursor', async () => {
  const { sequence } = await sendText(member, 'Hello');
  await sendText(coach, '  Welcome!  ');
  const { messages } = await member.api.chat.poll({ threadId, afterSequence: sequence });
  expect(messages).toMatchObject([{ senderId: coach.uid, content: { text: 'Welcome!' } }]);
});

test('a retried message is stored once and pushed once, without its text', async () => {
  const token = randomUUID();
  await registerPushToken(backend, member.uid, { platform: 'android', token });
  const messageId = randomUUID();
  await sendText(coach, 'Your weight is steady', messageId);
  await sendText(coach, 'Your weight is steady', messageId);

  expect((await member.api.chat.poll({ threadId })).messages).toHaveLength(1);
  const { sentPushes } = backend.services.pushSenders.android;
  expect(sentPushes.filter((push) => push.token === token)).toMatchObject([
    {
      content: { title: 'Anjali R.', body: 'Sent you a message', target: { params: { threadId } } },
    },
  ]);
});

test('simultaneous messages get consecutive sequence numbers', async () => {
  const messages = await Promise.all([sendText(member, 'One'), sendText(coach, 'Two')]);
  expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2]);
});

test('history pages join without a gap or an overlap', async () => {
  const messageCount = MESSAGE_PAGE_SIZE + 3;
  for (let index = 0; index < messageCount; index += 1) {
    const content = { type: 'text', text: `Message ${index}` } as const;
    await sendChatMessage(backend, {
      threadId,
      messageId: `m${index}`,
      senderId: coach.uid,
      content,
    });
  }
  const { messages } = await member.api.chat.poll({ threadId });
  const beforeSequence = messages[0]?.sequence ?? 0;
  const earlierPage = await member.api.chat.listEarlierMessages({ threadId, beforeSequence });

  expect(messages).toHaveLength(MESSAGE_PAGE_SIZE);
  expect([...earlierPage, ...messages].map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: messageCount }, (_, index) => index + 1),
  );
});

test('messages count as unread for the recipient until they are marked read', async () => {
  const first = await sendText(coach, 'One');
  await sendText(coach, 'Two');
  expect((await readThread(member)).unreadCount).toBe(2);
  expect((await readThread(coach)).unreadCount).toBe(0);

  await member.api.chat.markRead({ threadId, sequence: first.sequence });
  expect((await readThread(member)).unreadCount).toBe(1);
  expect((await readThread(coach)).peerReadReceipt.sequence).toBe(first.sequence);
});

test('a read receipt cannot cover messages that do not exist yet', async () => {
  await member.api.chat.markRead({ threadId, sequence: 99 });
  await sendText(coach, 'Hello');
  expect((await readThread(member)).unreadCount).toBe(1);
});

test('after expiry neither side can send, and the history stays readable', async () => {
  await sendText(coach, 'Hello');
  backend.services.clock.advanceBy(PLAN_LENGTH_MS);
  for (const sender of [member, coach]) {
    await expect(sendText(sender, 'Hi')).rejects.toMatchObject({ reason: 'subscription_expired' });
  }
  expect(await member.api.chat.poll({ threadId })).toMatchObject({
    thread: { subscription: { status: 'expired' } },
    messages: [{ content: { text: 'Hello' } }],
  });
});

test('a third account can neither read nor write the thread', async () => {
  const { id } = await sendText(member, 'Hello');
  const otherCoach = await createTestCoach(backend);
  const requests = [
    () => otherCoach.api.chat.poll({ threadId }),
    () => otherCoach.api.chat.listEarlierMessages({ threadId, beforeSequence: 2 }),
    () => otherCoach.api.chat.markRead({ threadId, sequence: 1 }),
    () => sendText(otherCoach, 'Hi'),
    () => readChatMessage(backend.firestore, otherCoach.uid, threadId, id),
  ];
  for (const sendRequest of requests) {
    await expect(sendRequest()).rejects.toMatchObject({ reason: 'not_subscribed' });
  }
});

test("getThreads omits a deleted thread and another member's thread", async () => {
  const otherThreadId = await buyPaidPlan(backend, await backend.createTestUser(), coach);
  const threads = await member.api.chat.getThreads({
    threadIds: [threadId, otherThreadId, `${member.uid}_deleted`],
  });
  expect(threads.map(({ id }) => id)).toEqual([threadId]);
});

test('a block stops messages in both directions', async () => {
  await getUserReference(backend.firestore, member.uid).set({ blockedUids: [coach.uid] });
  await expect(sendText(coach, 'Hi')).rejects.toMatchObject({ reason: 'blocked' });
  await expect(sendText(member, 'Hi')).rejects.toMatchObject({ reason: 'blocked' });
});

test.each([' \n ', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)])(
  'a blank or overlong message is refused (%#)',
  async (text) => {
    await expect(sendText(member, text)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  },
);

test('the thread list puts the latest conversation first', async () => {
  await buyPaidPlan(backend, member, await createTestCoach(backend, { name: 'Tunde O.' }));
  await sendText(coach, 'Hello');
  const { items } = await member.api.chat.listThreads({});
  expect(items.map((thread) => thread.coach.name)).toEqual(['Anjali R.', 'Tunde O.']);
});
