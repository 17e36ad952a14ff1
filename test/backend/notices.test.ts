import { randomUUID } from 'node:crypto';

import { notifyMembers } from '../../functions/src/notices/notifyMembers';
import { createTestBackend } from '../support/backend';

const backend = createTestBackend();
const pushSender = backend.services.pushSenders.android;
const content = { category: 'class', title: 'Class cancelled', body: 'Desk stretch' } as const;

afterAll(() => backend.close());

async function createMemberWithDevice(token: string = randomUUID()) {
  const member = await backend.createTestUser();
  await member.api.notices.registerDevice({ platform: 'android', token });
  return { ...member, token };
}

const countPushes = (token: string) =>
  pushSender.sentPushes.filter((push) => push.token === token).length;

test('a repeated notice is listed and pushed once', async () => {
  const { uid, api, token } = await createMemberWithDevice();
  await notifyMembers(backend, [uid], { id: 'event', content });
  await notifyMembers(backend, [uid], { id: 'event', content });

  expect((await api.notices.list({})).items).toMatchObject([{ content, isRead: false }]);
  expect(countPushes(token)).toBe(1);
});

test('marking the list read clears the unread count', async () => {
  const { uid, api } = await backend.createTestUser();
  await notifyMembers(backend, [uid], { id: 'event', content });
  expect(await api.notices.countUnread()).toBe(1);

  await api.notices.markRead();
  expect(await api.notices.countUnread()).toBe(0);
});

test('two pages list every notice once', async () => {
  const { uid, api } = await backend.createTestUser();
  const ids = Array.from({ length: 35 }, (_, index) => `event-${index}`);
  await Promise.all(ids.map((id) => notifyMembers(backend, [uid], { id, content })));

  const firstPage = await api.notices.list({});
  const secondPage = await api.notices.list({ cursor: firstPage.nextCursor! });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('a phone gets no push for the account that used it before', async () => {
  const previousMember = await createMemberWithDevice();
  await createMemberWithDevice(previousMember.token);
  await notifyMembers(backend, [previousMember.uid], { id: 'event', content });

  expect(countPushes(previousMember.token)).toBe(0);
});

test("a member cannot unregister another member's device", async () => {
  const { uid, token } = await createMemberWithDevice();
  const { api } = await backend.createTestUser();
  await api.notices.unregisterDevice({ platform: 'android', token });
  await notifyMembers(backend, [uid], { id: 'event', content });

  expect(countPushes(token)).toBe(1);
});

test('a token that the platform reports as unregistered is deleted', async () => {
  const { uid, token } = await createMemberWithDevice();
  pushSender.unregisteredTokens.add(token);
  await notifyMembers(backend, [uid], { id: 'event', content });

  expect(
    (await backend.firestore.collection('pushTokens').where('uid', '==', uid).get()).size,
  ).toBe(0);
});
