import { millisecondsInMinute } from 'date-fns/constants';

import type { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import {
  createFoodEntry,
  createSyncFixture,
  syncInOrder,
  TEST_DATE,
} from '../../../test/support/sync/syncFixtures';

type Edit = (device: SimulatedDevice) => Promise<unknown>;

async function readEntry(device: SimulatedDevice) {
  return (await device.actions.readRecords('foodEntry'))[0]!;
}

async function listEntryDates(device: SimulatedDevice) {
  return (await device.actions.readRecords('foodEntry')).map(({ date }) => date);
}

const moveToMarch: Edit = async (device) =>
  device.actions.updateRecord(await readEntry(device), { date: '2026-03-01' });
const moveToMay: Edit = async (device) =>
  device.actions.updateRecord(await readEntry(device), { date: '2026-05-01' });
const changeSlot: Edit = async (device) =>
  device.actions.updateRecord(await readEntry(device), { slot: 'dinner' });
const deleteEntry: Edit = async (device) => device.actions.deleteRecord(await readEntry(device));

const CONFLICTS: [string, Edit, Edit, string[]][] = [
  ['a move and a later edit leave the edit', moveToMarch, changeSlot, [TEST_DATE]],
  ['an edit and a later move leave the move', changeSlot, moveToMarch, ['2026-03-01']],
  ['two moves leave the later one', moveToMarch, moveToMay, ['2026-05-01']],
  ['a move and a later deletion leave nothing', moveToMarch, deleteEntry, []],
  ['a deletion and a later move leave the move', deleteEntry, moveToMarch, ['2026-03-01']],
];

describe.each([
  ['the earlier change syncs first', false],
  ['the later change syncs first', true],
])('two offline phones change one entry, and %s', (_, isLaterFirst) => {
  test.each(CONFLICTS)('%s', async (_name, earlierEdit, laterEdit, expectedDates) => {
    const { phone, tablet, clock } = await createSyncFixture();
    await phone.actions.saveRecord('foodEntry', createFoodEntry());
    await syncInOrder(phone, tablet);
    clock.advanceBy(millisecondsInMinute);
    await earlierEdit(phone);
    clock.advanceBy(millisecondsInMinute);
    await laterEdit(tablet);
    await (isLaterFirst ? syncInOrder(tablet, phone, tablet) : syncInOrder(phone, tablet, phone));

    expect(await listEntryDates(phone)).toEqual(expectedDates);
    expect(await listEntryDates(tablet)).toEqual(expectedDates);
  });
});

test('a move survives when its tombstone does not mark a deletion and is newer', async () => {
  const { phone, server } = await createSyncFixture();
  const entry = { type: 'foodEntry', id: 'lunch', deviceId: 'tablet' };
  const data = createFoodEntry({ date: '2026-03-01' });
  await server.push({
    records: [
      { ...entry, date: TEST_DATE, updatedAt: 1001, deletedAt: 1001 },
      { ...entry, date: data.date, updatedAt: 1000, data },
    ],
  });
  await phone.actions.syncNow();
  expect(await listEntryDates(phone)).toEqual([data.date]);
});
