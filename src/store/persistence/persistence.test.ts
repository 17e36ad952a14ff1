import { addLocalDays, calculateDailyTotals } from '@sorrel/domain';
import { z } from 'zod';

import { InMemoryKeyValueStorage } from '../../../dev/services/InMemoryKeyValueStorage';
import formatVersion1 from '../../../test/fixtures/storageFormatVersion1.json';
import type { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import {
  createFoodEntry,
  createSyncFixture,
  syncInOrder,
  TEST_DATE,
  TEST_FOOD,
} from '../../../test/support/sync/syncFixtures';
import {
  defineDeviceState,
  selectDeviceState,
  updateDeviceState,
} from '../deviceState/deviceState';
import { isDateLogged } from '../records/loggedDays';
import { selectDailyTotals, selectProfile } from '../records/recordSelectors';
import { selectSyncStatus } from '../sync/useSyncStatus';

const OLD_DATE = '2026-01-05';
const OLD_CHUNK_KEY = 'accounts/member/records/foodEntry/2026-01/0#0';
const DRAFT = defineDeviceState('draft', z.string(), '');
const WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7];

function saveCustomFoods(device: SimulatedDevice, foodCount: number, name: string) {
  return device.actions.writeRecords(
    Array.from({ length: foodCount }, (_, index) => ({
      type: 'customFood',
      id: `food-${index}`,
      data: { ...TEST_FOOD, name },
    })),
  );
}

async function readTotals(device: SimulatedDevice) {
  await device.account.loader.loadMonthTotals(['2026-01', '2026-02', '2026-03', '2026-04']);
  return selectDailyTotals(device.state, { startDate: OLD_DATE, endDate: TEST_DATE });
}

test('start-up reads no partition of an earlier week', async () => {
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE }));
  await phone.actions.syncNow();
  const getItem = jest.spyOn(phone.storage, 'getItem');
  await phone.launch();
  expect(getItem).not.toHaveBeenCalledWith(OLD_CHUNK_KEY);
});

test('an unsynced record of an earlier month is pushed after a restart', async () => {
  const { phone, server } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await phone.actions.syncNow();
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE }));
  await phone.launch();
  await phone.actions.syncNow();
  expect(server.records.size).toBe(2);
});

describe.each(WRITE_COUNTS)('a kill after %i writes', (writeCount) => {
  test('of a move between dates loses no entry and leaves the index correct', async () => {
    const { phone, tablet } = await createSyncFixture();
    await phone.actions.saveRecord('foodEntry', createFoodEntry());
    await phone.actions.syncNow();
    await phone.launch();
    const [record] = await phone.actions.readRecords('foodEntry');
    phone.storage.remainingWriteCount = writeCount;
    await phone.actions.updateRecord(record!, { date: OLD_DATE });
    await phone.account.flush();
    await phone.relaunchAfterKill();

    const totals = await readTotals(phone);
    const loggedDates = [OLD_DATE, TEST_DATE].filter((date) =>
      isDateLogged(phone.state.records.loggedDayMasks, date),
    );
    await syncInOrder(phone, tablet);
    const entries = (await tablet.actions.readRecords('foodEntry')).map(({ data }) => data);
    expect(entries).toHaveLength(1);
    expect(totals).toEqual(calculateDailyTotals(entries));
    expect(loggedDates).toEqual(entries.map(({ date }) => date));
  });

  test('of a move from a day with unsynced entries leaves exactly one copy', async () => {
    const { phone } = await createSyncFixture();
    await phone.actions.saveRecord('foodEntry', createFoodEntry(), 'moved');
    await phone.actions.saveRecord('foodEntry', createFoodEntry(), 'unmoved');
    await phone.launch();
    const [record] = await phone.actions.readRecords('foodEntry');
    phone.storage.remainingWriteCount = writeCount;
    await phone.actions.updateRecord(record!, { date: OLD_DATE });
    await phone.account.flush();
    await phone.relaunchAfterKill();
    // The second launch proves that the replayed journal was stored.
    await phone.launch();
    const records = await phone.actions.readRecords('foodEntry');
    expect(records.map(({ id }) => id)).toEqual(['moved', 'unmoved']);
  });

  test('of a pull skips no record', async () => {
    const { phone, tablet } = await createSyncFixture();
    for (let weekIndex = 0; weekIndex < 7; weekIndex += 1) {
      const date = addLocalDays(OLD_DATE, 7 * weekIndex);
      await tablet.actions.saveRecord('foodEntry', createFoodEntry({ date }));
    }
    phone.storage.remainingWriteCount = 2 * writeCount;
    await syncInOrder(tablet, phone);
    await phone.account.flush();
    await phone.relaunchAfterKill();
    await phone.actions.syncNow();
    expect(await readTotals(phone)).toHaveLength(7);
    expect(await phone.actions.readRecords('foodEntry')).toHaveLength(7);
  });

  test('of chunks that overflow loses no record', async () => {
    const { phone } = await createSyncFixture();
    await saveCustomFoods(phone, 700, 'Rice');
    await phone.launch();
    phone.storage.remainingWriteCount = writeCount;
    await saveCustomFoods(phone, 700, 'Rice'.repeat(50));
    await phone.account.flush();
    await phone.relaunchAfterKill();
    expect(await phone.actions.readRecords('customFood')).toHaveLength(700);
  });
});

test('5,000 custom foods with long names fit in values under 1 MB', async () => {
  const { phone } = await createSyncFixture();
  await saveCustomFoods(phone, 5000, '飯'.repeat(200));
  await phone.launch();
  const byteCounts = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(await phone.actions.readRecords('customFood')).toHaveLength(5000);
});

test('another account on the device sees no record', async () => {
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await phone.launch('member2');
  expect(await phone.actions.readRecords('foodEntry')).toEqual([]);
});

test('a response that arrives after sign-out stores nothing', async () => {
  const { phone, tablet } = await createSyncFixture();
  await tablet.actions.saveRecord('foodEntry', createFoodEntry());
  await updateDeviceState(phone.account, DRAFT, 'Hello');
  phone.onRequestHandled = () => phone.account.erase();
  await syncInOrder(tablet, phone);
  await phone.account.flush();
  expect(phone.storage.values.size).toBe(0);
});

test('an update of device state after a restart receives the stored value', async () => {
  const { phone } = await createSyncFixture();
  await updateDeviceState(phone.account, DRAFT, 'Hello');
  await phone.launch();
  await updateDeviceState(phone.account, DRAFT, (draft) => `${draft} coach`);
  expect(selectDeviceState(phone.state, DRAFT)).toBe('Hello coach');
});

test('data stored at format version 1 opens', async () => {
  const { phone } = await createSyncFixture();
  phone.storage = new InMemoryKeyValueStorage(
    Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await phone.launch();
  await phone.account.loader.loadDeviceState(DRAFT);

  expect(selectProfile(phone.state)?.displayName).toBe('Meera');
  expect(selectSyncStatus(phone.state).pendingCount).toBe(2);
  expect(selectDeviceState(phone.state, DRAFT)).toBe('Hello');
  expect(await readTotals(phone)).toMatchObject([{ date: OLD_DATE, kcal: 130 }]);
  for (const type of [
    'customFood',
    'foodEntry',
    'targetPeriod',
    'waterEntry',
    'weightEntry',
  ] as const) {
    expect(await phone.actions.readRecords(type)).toHaveLength(1);
  }
});
