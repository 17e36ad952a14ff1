import type { DirectoryFilter } from '@sorrel/domain';

import {
  addQueryFields,
  getCoaches,
  readCoach,
} from '../../../functions/src/coaches/coachDocument';
import { DIRECTORY_PAGE_SIZE } from '../../../functions/src/coaches/coachesRouter';
import { createTestBackend, type TestBackend, type TestUser } from '../../support/backend';
import { buyPaidPlan, createTestCoach, PLAN_LENGTH_MS } from '../../support/coaching';

let backend: TestBackend;
let member: TestUser;

beforeEach(async () => {
  backend = createTestBackend();
  member = await backend.createTestUser();
});
afterEach(() => backend.close());

const listNames = async (filter: DirectoryFilter & { namePrefix?: string }) =>
  (await member.api.coaches.list(filter)).items.map(({ name }) => name).sort();

test('filters combine', async () => {
  await createTestCoach(backend, { name: 'Anjali' });
  await createTestCoach(backend, { name: 'Hana', kind: 'yoga' });
  const tunde = await createTestCoach(backend, { name: 'Tunde', cuisines: ['west_african'] });
  await tunde.api.coachAccount.setPlanActive({ planId: tunde.freePlanId, active: false });

  expect(await listNames({ kind: 'dietitian' })).toEqual(['Anjali', 'Tunde']);
  expect(await listNames({ cuisine: 'indian' })).toEqual(['Anjali', 'Hana']);
  expect(await listNames({ kind: 'dietitian', maxPriceUsd: 0 })).toEqual(['Anjali']);
  expect(await listNames({ cuisine: 'west_african', maxPriceUsd: 30 })).toEqual(['Tunde']);
  expect(await listNames({ cuisine: 'west_african', maxPriceUsd: 15 })).toEqual([]);
});

test('a name search ignores case and accents, and keeps the filters', async () => {
  await createTestCoach(backend, { name: 'Lucía M.' });
  await createTestCoach(backend, { name: 'Lucian P.', kind: 'yoga' });
  await createTestCoach(backend, { name: 'Tunde' });

  expect(await listNames({ namePrefix: ' LUCIA', kind: 'dietitian' })).toEqual(['Lucía M.']);
});

test('a coach without an active plan is not listed', async () => {
  const coach = await createTestCoach(backend);
  for (const planId of [coach.freePlanId, coach.paidPlanId]) {
    await coach.api.coachAccount.setPlanActive({ planId, active: false });
  }
  expect(await listNames({})).toEqual([]);
});

test('paging returns each of many equally rated coaches once', async () => {
  const template = await readCoach(backend.firestore, (await createTestCoach(backend)).uid);
  await Promise.all(
    Array.from({ length: DIRECTORY_PAGE_SIZE }, (_, index) => `copy-${index}`).map((userId) =>
      getCoaches(backend.firestore)
        .doc(userId)
        .set(addQueryFields({ ...template, userId })),
    ),
  );
  const first = await member.api.coaches.list({});
  const second = await member.api.coaches.list({ cursor: first.nextCursor ?? undefined });

  expect(second).toMatchObject({ items: { length: 1 }, nextCursor: null });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(new Set(ids).size).toBe(DIRECTORY_PAGE_SIZE + 1);
});

test('only a member who subscribed can rate a coach', async () => {
  const { uid: coachId } = await createTestCoach(backend);
  await expect(member.api.coaches.rate({ coachId, rating: 5 })).rejects.toMatchObject({
    reason: 'not_subscribed',
  });
});

test('a rating counts once, even after a second purchase', async () => {
  const coach = await createTestCoach(backend);
  const rateCoach = () => member.api.coaches.rate({ coachId: coach.uid, rating: 4 });
  await buyPaidPlan(backend, member, coach);
  await Promise.allSettled([rateCoach(), rateCoach()]);
  backend.services.clock.advanceBy(PLAN_LENGTH_MS);
  await buyPaidPlan(backend, member, coach);

  await expect(rateCoach()).rejects.toMatchObject({ reason: 'already_rated' });
  expect(await member.api.coaches.get({ coachId: coach.uid })).toMatchObject({
    rating: 4,
    ratingCount: 1,
  });
});
