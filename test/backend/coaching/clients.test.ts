import {
  addLocalDays,
  createMealPlan,
  getWeekStart,
  type MealPlan,
  setMeal,
  toLocalDate,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { createMealRecords } from '../../../dev/seed/sampleDiary';
import { loadStarterRecipes } from '../../../functions/catalog/recipes/loadStarterRecipes';
import { getUserReference } from '../../../functions/src/shared/userDocument';
import { readMemberRecords } from '../../../functions/src/sync';
import { createTestBackend, type TestUser } from '../../support/backend';
import {
  buyPaidPlan,
  createTestCoach,
  PLAN_LENGTH_MS,
  type TestCoach,
} from '../../support/coaching';
import { createOnboardedMember } from '../../support/onboardedMember';

const backend = createTestBackend();
afterAll(() => backend.close());

const today = toLocalDate(Date.now());
const weekStart = getWeekStart(today);
const lastLoggedDate = addLocalDays(today, -4);
const plan: MealPlan = loadStarterRecipes()
  .slice(0, 1)
  .reduce(
    (week, recipe) => setMeal(week, { date: today, slot: 'lunch', recipe, servings: 1 }),
    createMealPlan(today),
  );

let coach: TestCoach;
let member: TestUser;
let memberId: string;

beforeEach(async () => {
  backend.services.clock.setTime(Date.now());
  coach = await createTestCoach(backend);
  member = await createOnboardedMember(backend, {
    profile: { restrictions: ['nut_free'] },
    records: [
      ...createMealRecords(lastLoggedDate, 'lunch'),
      { type: 'weightEntry', id: today, data: { date: today, kg: 69.5 } },
    ],
  });
  memberId = member.uid;
});

const assignPlan = (messageId = randomUUID()) =>
  coach.api.assignedPlans.assign({ memberId, messageId, plan });

async function expectNoAccess(reason: string) {
  const requests = [
    () => coach.api.clients.get({ memberId, today }),
    () => coach.api.clients.getDiaryDay({ memberId, date: lastLoggedDate }),
    () => coach.api.clients.saveNote({ memberId, text: 'Note' }),
    () => coach.api.assignedPlans.getForClient({ memberId, weekStart }),
    () => assignPlan(),
  ];
  for (const sendRequest of requests) await expect(sendRequest()).rejects.toMatchObject({ reason });
}

test("a coach has no access to another coach's client", async () => {
  await buyPaidPlan(backend, member, await createTestCoach(backend));
  await expectNoAccess('not_subscribed');
  expect(await coach.api.clients.list({ today })).toEqual([]);
});

test('a coach has no access to an expired client', async () => {
  await buyPaidPlan(backend, member, coach);
  backend.services.clock.advanceBy(PLAN_LENGTH_MS);
  await expectNoAccess('subscription_expired');
  expect(await coach.api.clients.list({ today })).toEqual([]);
});

test('a coach has no access to a client who blocked them', async () => {
  await buyPaidPlan(backend, member, coach);
  await getUserReference(backend.firestore, memberId).update({ blockedUids: [coach.uid] });
  await expectNoAccess('blocked');
  expect(await coach.api.clients.list({ today })).toMatchObject([{ reasons: [] }]);
});

test('a coach sees the targets, restrictions, diary and weights of a client who shares', async () => {
  await buyPaidPlan(backend, member, coach);
  expect(await coach.api.clients.get({ memberId, today })).toMatchObject({
    name: 'Meera',
    targets: { kcalTarget: 1651 },
    restrictions: ['nut_free'],
    diary: {
      lastLoggedDate,
      days: [{ date: lastLoggedDate }],
      weights: [{ date: today, kg: 69.5 }],
    },
  });
  const entries = await coach.api.clients.getDiaryDay({ memberId, date: lastLoggedDate });
  expect(entries).toHaveLength(createMealRecords(lastLoggedDate, 'lunch').length);
});

test('revoking the diary hides the entries, the weights and the reasons drawn from them', async () => {
  await buyPaidPlan(backend, member, coach);
  await member.api.subscriptions.setDiarySharing({ coachId: coach.uid, sharesDiary: false });

  await expect(
    coach.api.clients.getDiaryDay({ memberId, date: lastLoggedDate }),
  ).rejects.toMatchObject({ reason: 'diary_not_shared' });
  expect(await coach.api.clients.get({ memberId, today })).toMatchObject({
    diary: undefined,
    reasons: [],
  });
  expect(await coach.api.clients.list({ today })).toMatchObject([{ reasons: [] }]);
});

test("a coach cannot turn on a client's diary sharing", async () => {
  await buyPaidPlan(backend, member, coach, false);
  await expect(
    coach.api.subscriptions.setDiarySharing({ coachId: memberId, sharesDiary: true }),
  ).rejects.toMatchObject({ reason: 'not_subscribed' });
});

test('the client list is ordered by need, with the reasons', async () => {
  const clientWithoutReasons = await createOnboardedMember(backend, {
    profile: { displayName: 'Abby' },
  });
  const clientWithUnreadMessage = await createOnboardedMember(backend, {
    profile: { displayName: 'Zoe' },
  });
  await buyPaidPlan(backend, clientWithoutReasons, coach);
  await buyPaidPlan(backend, member, coach);
  const threadId = await buyPaidPlan(backend, clientWithUnreadMessage, coach);
  await clientWithUnreadMessage.api.chat.send({ threadId, messageId: randomUUID(), text: 'Hello' });

  expect(await coach.api.clients.list({ today })).toMatchObject([
    { name: 'Zoe', reasons: [{ type: 'unread', messageCount: 1 }] },
    { name: 'Meera', reasons: [{ type: 'noLogs', dayCount: 4 }] },
    { name: 'Abby', reasons: [] },
  ]);
});

test('a note is returned to the coach and never to the member', async () => {
  const threadId = await buyPaidPlan(backend, member, coach);
  await coach.api.clients.saveNote({ memberId, text: 'Anxious about weighing' });

  expect((await coach.api.clients.get({ memberId, today })).note).toBe('Anxious about weighing');
  const responses = [
    await member.api.subscriptions.list(),
    await member.api.chat.poll({ threadId }),
  ];
  expect(JSON.stringify(responses)).not.toContain('Anxious');
});

test("an assigned plan reaches the member with the coach's name, apart from their own records", async () => {
  await buyPaidPlan(backend, member, coach);
  await assignPlan();
  expect(await member.api.assignedPlans.list({ weekStart })).toMatchObject([
    { coachName: 'Anjali R.', plan },
  ]);
  expect(await readMemberRecords(backend.firestore, memberId, 'mealPlan')).toEqual([]);
});

test('a retried assignment is announced once', async () => {
  const threadId = await buyPaidPlan(backend, member, coach);
  const messageId = randomUUID();
  await assignPlan(messageId);
  await assignPlan(messageId);
  expect((await member.api.chat.poll({ threadId })).messages).toMatchObject([
    { content: { type: 'mealPlan', weekStart } },
  ]);
});

test('an assigned plan is withheld after the subscription expires', async () => {
  await buyPaidPlan(backend, member, coach);
  await assignPlan();
  backend.services.clock.advanceBy(PLAN_LENGTH_MS);
  expect(await member.api.assignedPlans.list({ weekStart })).toEqual([]);
});

describe('a list with changedAfter', () => {
  let threadId: string;
  let changedAfter: number;
  const listChanges = () => coach.api.clients.list({ today, changedAfter });

  beforeEach(async () => {
    threadId = await buyPaidPlan(backend, member, coach);
    await member.api.chat.send({ threadId, messageId: randomUUID(), text: 'Hello' });
    backend.services.clock.advanceBy(millisecondsInMinute);
    changedAfter = backend.services.clock.now();
  });

  test('omits an unchanged client', async () => {
    expect(await listChanges()).toEqual([]);
  });

  test.each([
    ['a message', () => member.api.chat.send({ threadId, messageId: randomUUID(), text: 'Hi' })],
    ['a read receipt', () => coach.api.chat.markRead({ threadId, sequence: 1 })],
    [
      'the end of diary sharing',
      () => member.api.subscriptions.setDiarySharing({ coachId: coach.uid, sharesDiary: false }),
    ],
  ])('includes a client after %s', async (_, applyChange) => {
    await applyChange();
    expect(await listChanges()).toMatchObject([{ memberId }]);
  });

  test('discloses nothing from the diary of an expired client', async () => {
    backend.services.clock.advanceBy(PLAN_LENGTH_MS);
    await coach.api.chat.markRead({ threadId, sequence: 1 });
    const clients = await listChanges();
    expect(clients).toMatchObject([{ memberId, subscription: { status: 'expired' } }]);
    const reasons = clients.flatMap((client) => client.reasons);
    expect(reasons.map(({ type }) => type)).not.toContain('noLogs');
  });
});
