import { millisecondsInDay } from 'date-fns/constants';

import { createSampleProfile } from '../../../dev/seed/sampleMember';
import {
  createFoodEntry,
  createSyncFixture,
  TEST_DATE,
  TEST_FOOD,
} from '../../../test/support/sync/syncFixtures';
import { selectDailyTotals, selectIsTargetHistoryNeeded } from './recordSelectors';

test('editing a custom food leaves its logged entry unchanged', async () => {
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('customFood', TEST_FOOD, TEST_FOOD.id);
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  const nutrients = { ...TEST_FOOD.nutrients, kcal: 550 };
  await phone.actions.saveRecord('customFood', { ...TEST_FOOD, nutrients }, TEST_FOOD.id);

  const totals = selectDailyTotals(phone.state, { startDate: TEST_DATE, endDate: TEST_DATE });
  expect(totals).toMatchObject([{ kcal: 130 }]);
});

test('a batch with one invalid record writes nothing', async () => {
  const { phone } = await createSyncFixture();
  const write = phone.actions.writeRecords([
    { type: 'foodEntry', data: createFoodEntry() },
    { type: 'waterEntry', data: { date: TEST_DATE, ml: 5, loggedAt: 0 } },
  ]);
  await expect(write).rejects.toThrow('data of type "waterEntry" is invalid at: ml');
  expect(await phone.actions.readRecords('foodEntry')).toEqual([]);
});

test('Undo of a move restores the entry on its first date only', async () => {
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  const [record] = await phone.actions.readRecords('foodEntry');
  const undo = await phone.actions.updateRecord(record!, { date: '2026-03-01' });
  await undo();
  expect(await phone.actions.readRecords('foodEntry')).toMatchObject([{ date: TEST_DATE }]);
});

test('the latest target is known at start-up without the target history', async () => {
  const { phone } = await createSyncFixture();
  const targets = { kcalTarget: 1700, proteinG: 100, fatG: 50, carbG: 200, waterMl: 2000 };
  await phone.actions.saveRecord(
    'targetPeriod',
    { ...targets, effectiveDate: TEST_DATE },
    TEST_DATE,
  );
  await phone.actions.syncNow();
  await phone.launch();
  expect(phone.state.records.recentTargetPeriods).toMatchObject([targets]);
  expect(phone.state.records.partitions).not.toHaveProperty('targetPeriod');
});

test('a date before the recent target periods needs the target history', async () => {
  const { phone } = await createSyncFixture();
  const targets = { kcalTarget: 1700, proteinG: 100, fatG: 50, carbG: 200, waterMl: 2000 };
  for (const effectiveDate of ['2025-01-01', '2025-06-01', TEST_DATE]) {
    await phone.actions.saveRecord('targetPeriod', { ...targets, effectiveDate }, effectiveDate);
  }
  expect(selectIsTargetHistoryNeeded(phone.state, '2025-06-01')).toBe(false);
  expect(selectIsTargetHistoryNeeded(phone.state, '2025-05-31')).toBe(true);
});

test('new targets replace a period that a clock ahead had dated tomorrow', async () => {
  const { phone } = await createSyncFixture();
  const profile = createSampleProfile(TEST_DATE);
  const targets = { kcalTarget: 2000, proteinG: 110, fatG: 55, carbG: 260 };
  phone.clockSkewMs = millisecondsInDay;
  await phone.actions.saveProfile(profile, targets);
  phone.clockSkewMs = 0;
  await phone.actions.saveProfile(profile, { ...targets, kcalTarget: 1700 });
  const periods = await phone.actions.readRecords('targetPeriod');
  expect(periods.map(({ data }) => data.kcalTarget)).toEqual([1700, 1700]);
});
