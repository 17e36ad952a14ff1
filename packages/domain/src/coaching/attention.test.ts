import { millisecondsInDay } from 'date-fns/constants';

import { addLocalDays } from '../dates';
import {
  type AttentionInput,
  calculateAttentionScore,
  type ClientActivity,
  listAttentionReasons,
} from './attention';

const TODAY = '2027-03-10';
const NOW = Date.UTC(2027, 2, 10, 12);

const createDay = (daysAgo: number, kcal = 1700) => ({ date: addLocalDays(TODAY, -daysAgo), kcal });
const createWeight = (daysAgo: number, kg: number) => ({ date: addLocalDays(TODAY, -daysAgo), kg });

function createActivity(
  recentDays: ClientActivity['recentDays'],
  recentWeights: ClientActivity['recentWeights'] = [],
) {
  return { lastLoggedDate: recentDays.at(-1)?.date ?? null, recentDays, recentWeights };
}

function listReasons(overrides: Partial<AttentionInput>) {
  const term = { expiresAt: NOW + 20 * millisecondsInDay, autoRenews: true, isCancelled: false };
  const input = { term, startDate: '2027-02-01', unreadCount: 0, ...overrides };
  return listAttentionReasons(input, TODAY, NOW);
}

test('a client who logs and loses weight steadily needs no attention', () => {
  const recentDays = [createDay(3), createDay(2), createDay(1)];
  const recentWeights = [createWeight(14, 80), createWeight(7, 79), createWeight(0, 78)];
  expect(listReasons({ activity: createActivity(recentDays, recentWeights) })).toEqual([]);
});

test('reports the number of days since the last log', () => {
  expect(listReasons({ activity: createActivity([createDay(4)]) })).toEqual([
    { type: 'noLogs', dayCount: 4 },
  ]);
});

test('counts from the start of the plan for a client who has never logged', () => {
  const startDate = addLocalDays(TODAY, -5);
  expect(listReasons({ startDate, activity: createActivity([]) })).toEqual([
    { type: 'noLogs', dayCount: 5 },
  ]);
});

test('reports a very low average intake, without the incomplete current day', () => {
  const recentDays = [createDay(3, 900), createDay(2, 800), createDay(1, 850), createDay(0, 100)];
  expect(listReasons({ activity: createActivity(recentDays) })).toEqual([
    { type: 'lowIntake', averageKcal: 850 },
  ]);
});

test('two low days are not reported as low intake', () => {
  const recentDays = [createDay(2, 500), createDay(1, 500)];
  expect(listReasons({ activity: createActivity(recentDays) })).toEqual([]);
});

test('weekly weigh-ins are enough to report rapid loss', () => {
  const recentWeights = [createWeight(14, 80), createWeight(7, 78), createWeight(0, 76)];
  expect(listReasons({ activity: createActivity([createDay(0)], recentWeights) })).toMatchObject([
    { type: 'rapidLoss' },
  ]);
});

test('reports rapid loss as a weekly rate', () => {
  const recentWeights = Array.from({ length: 21 }, (_, day) =>
    createWeight(20 - day, 80 - (2 * day) / 7),
  );
  expect(listReasons({ activity: createActivity([createDay(0)], recentWeights) })).toEqual([
    { type: 'rapidLoss', kgPerWeek: expect.closeTo(2, 1) },
  ]);
});

test('a drop between two consecutive days is not reported as rapid loss', () => {
  const recentWeights = [createWeight(1, 80), createWeight(0, 78.5)];
  expect(listReasons({ activity: createActivity([createDay(0)], recentWeights) })).toEqual([]);
});

test.each([
  [false, [{ type: 'planEnding', dayCount: 2 }]],
  [true, []],
])('a plan with two days left and autoRenews %s gives %j', (autoRenews, expectedReasons) => {
  const term = { expiresAt: NOW + 2 * millisecondsInDay, autoRenews, isCancelled: false };
  expect(listReasons({ term })).toEqual(expectedReasons);
});

test('one health reason outranks all routine reasons together', () => {
  expect(calculateAttentionScore([{ type: 'rapidLoss', kgPerWeek: 2 }])).toBeGreaterThan(
    calculateAttentionScore([
      { type: 'unread', messageCount: 9 },
      { type: 'noLogs', dayCount: 9 },
      { type: 'planEnding', dayCount: 1 },
    ]),
  );
});
