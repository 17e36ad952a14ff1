import { StorageReadError } from '@/services/storage/StorageReadError';

import type { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import {
  createFoodEntry,
  createSyncFixture,
  TEST_FOOD,
} from '../../../test/support/sync/syncFixtures';
import { selectDailyTotals } from '../records/recordSelectors';
import { selectSyncStatus } from '../sync/useSyncStatus';

const OLD_DATE = '2026-01-05';
const OLD_CHUNK_KEY = 'accounts/member/records/foodEntry/2026-01/0#0';

afterEach(() => jest.useRealTimers());

/** Stores the entries `a`, `b` and `c` in one chunk, damages its text and launches again. */
async function corruptChunk(
  phone: SimulatedDevice,
  damageText: (text: string) => string,
  { isSynced = false } = {},
) {
  const food = { ...TEST_FOOD, name: 'Rice "{spicy" \\' };
  for (const id of ['a', 'b', 'c']) {
    await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE, food }), id);
  }
  if (isSynced) await phone.actions.syncNow();
  await phone.account.flush();
  phone.storage.values.set(OLD_CHUNK_KEY, damageText(phone.storage.values.get(OLD_CHUNK_KEY)!));
  await phone.relaunchAfterKill();
}

test('a failed write is reported, and retried until it succeeds', async () => {
  jest.useFakeTimers();
  const { phone } = await createSyncFixture();
  phone.storage.remainingWriteCount = 0;
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await jest.advanceTimersByTimeAsync(5000);
  expect(selectSyncStatus(phone.state).hasStorageError).toBe(true);

  phone.storage.remainingWriteCount = Infinity;
  await jest.advanceTimersByTimeAsync(5000);
  expect(selectSyncStatus(phone.state).hasStorageError).toBe(false);
  await phone.relaunchAfterKill();
  expect(await phone.actions.readRecords('foodEntry')).toHaveLength(1);
});

test('a failed read delays a write and does not replace the stored records', async () => {
  jest.useFakeTimers();
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('weightEntry', { date: OLD_DATE, kg: 70 });
  await phone.actions.syncNow();
  await phone.launch();
  jest.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  void phone.actions.saveRecord('weightEntry', { date: '2026-01-06', kg: 69 });
  await jest.advanceTimersByTimeAsync(5000);
  await phone.launch();
  expect(await phone.actions.readRecords('weightEntry')).toHaveLength(2);
});

test.each([
  ['truncated', '{"formatVersion":1,"value":[{"ty'],
  ['of another format version', '{"formatVersion":2,"value":[]}'],
  ['invalid', '{"formatVersion":1,"value":[{"type":7}]}'],
])('a partition that is %s is quarantined and pulled again', async (_, storedText) => {
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE }));
  await phone.actions.syncNow();
  await phone.launch();
  phone.storage.values.set(OLD_CHUNK_KEY, storedText);

  expect(await phone.actions.readRecords('foodEntry')).toEqual([]);
  await phone.relaunchAfterKill();
  await phone.actions.syncNow();
  expect(await phone.actions.readRecords('foodEntry')).toHaveLength(1);
  const quarantined = [...phone.storage.values].filter(([key]) => key.includes('/quarantine/'));
  expect(quarantined.map(([, value]) => value)).toEqual([storedText]);
});

test('an unreadable manifest loses no unsynced record', async () => {
  const { phone, server } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE }));
  await phone.account.flush();
  phone.storage.values.set('accounts/member/manifest', '{');
  await phone.relaunchAfterKill();
  await phone.actions.syncNow();
  expect(server.records.size).toBe(1);
});

test.each([
  ['truncated', (text: string) => text.slice(0, -40), ['a', 'b']],
  ['unparsable in the middle', (text: string) => text.replace('"id":"b"', '"id":"b'), ['a', 'c']],
  ['invalid in one record', (text: string) => text.replace('"id":"a"', '"id":7'), ['b', 'c']],
])(
  'the intact unsynced records of a chunk that is %s are pushed',
  async (_, damageText, expectedIds) => {
    const { phone, server } = await createSyncFixture();
    await corruptChunk(phone, damageText);
    await phone.actions.syncNow();
    expect([...server.records.values()].map(({ id }) => id)).toEqual(expectedIds);
  },
);

test.each([
  [false, true],
  [true, false],
])('a corrupt chunk with isSynced %s stores isLossPossible %s', async (isSynced, expected) => {
  const { phone } = await createSyncFixture();
  await corruptChunk(phone, (text) => text.slice(0, -40), { isSynced });
  await phone.actions.readRecords('foodEntry');
  await phone.launch();
  expect(phone.state.sync.isLossPossible).toBe(expected);
});

test('corrupt totals are rebuilt without a connection', async () => {
  const { phone } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE }));
  await phone.actions.syncNow();
  await phone.launch();
  phone.storage.values.set('accounts/member/totals/2026-01', '{');
  await phone.account.loader.loadMonthTotals(['2026-01']);
  await new Promise(setImmediate);
  const totals = selectDailyTotals(phone.state, { startDate: OLD_DATE, endDate: OLD_DATE });
  expect(totals).toMatchObject([{ kcal: 130 }]);
});

test.each(['accounts/member/manifest', OLD_CHUNK_KEY])(
  'a failing read of %s rejects start-up and loses nothing',
  async (failingKey) => {
    const { phone } = await createSyncFixture();
    await phone.actions.saveRecord('foodEntry', createFoodEntry({ date: OLD_DATE }));
    const getItem = jest.spyOn(phone.storage, 'getItem').mockImplementation(async (key) => {
      if (key === failingKey) throw new Error('disk I/O error');
      return phone.storage.values.get(key) ?? null;
    });
    await expect(phone.launch()).rejects.toBeInstanceOf(StorageReadError);

    getItem.mockRestore();
    await phone.launch();
    expect(selectSyncStatus(phone.state).pendingCount).toBe(1);
  },
);

test('a write after an incomplete sign-out is reported and not dropped silently', async () => {
  const { phone } = await createSyncFixture();
  await phone.account.erase();
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await phone.account.flush();
  expect(selectSyncStatus(phone.state).hasStorageError).toBe(true);
});
