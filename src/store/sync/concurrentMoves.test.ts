import { millisecondsInMinute } from 'date-fns/constants';

import type { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import {
  createFoodEntry,
  createSyncFixture,
  syncInOrder,
  TEST_DATE,
} from '../../../test/support/sync/syncFixtures';
import type { Undo } from '../records/recordActions';

type Edit = (device: SimulatedDevice) => Promise<Undo>;

async function createFixtureWithEntry() {
  const fixture = await createSyncFixture();
  await fixture.phone.actions.saveRecord('foodEntry', createFoodEntry());
  await syncInOrder(fixture.phone, fixture.tablet);
  return fixture;
}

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
    const { phone, tablet, clock } = await createFixtureWithEntry();
    clock.advanceBy(millisecondsInMinute);
    await earlierEdit(phone);
    clock.advanceBy(millisecondsInMinute);
    await laterEdit(tablet);
    await (isLaterFirst ? syncInOrder(tablet, phone, tablet) : syncInOrder(phone, tablet, phone));

    expect(await listEntryDates(phone)).toEqual(expectedDates);
    expect(await listEntryDates(tablet)).toEqual(expectedDates);
  });
});

test('the tombstone of a move does not remove the only copy of an entry', async () => {
  const { phone, server, clock } = await createFixtureWithEntry();
  const { type, id, date } = await readEntry(phone);
  const updatedAt = clock.now() + 1000;
  const tombstone = { type, id, date, updatedAt, deviceId: 'tablet', deletedAt: updatedAt };
  await server.push({ records: [{ ...tombstone, isOrderedAcrossDates: true }] });
  await phone.actions.syncNow();
  expect(await listEntryDates(phone)).toEqual([TEST_DATE]);
});

describe('Undo after the other phone has moved the entry leaves it on its first date', () => {
  test.each([
    ['a move', moveToMarch],
    ['a deletion', deleteEntry],
  ])('Undo of %s', async (_name, edit) => {
    const { phone, tablet, clock } = await createFixtureWithEntry();
    const undo = await edit(phone);
    clock.advanceBy(1000);
    await moveToMay(tablet);
    await syncInOrder(tablet, phone);
    clock.advanceBy(1000);
    await undo();
    await syncInOrder(phone, tablet);

    expect(await listEntryDates(phone)).toEqual([TEST_DATE]);
    expect(await listEntryDates(tablet)).toEqual([TEST_DATE]);
  });
});

describe('writes of a release that orders no versions across dates', () => {
  const createVersion = (date: string, updatedAt: number) => ({
    type: 'foodEntry',
    id: 'lunch',
    deviceId: 'earlier-release',
    date,
    updatedAt,
    data: createFoodEntry({ date }),
  });

  test('a move that is older than the version it replaces survives', async () => {
    const { phone, server } = await createSyncFixture();
    server.insertRecord(createVersion(TEST_DATE, 2000));
    const tombstone = { ...createVersion(TEST_DATE, 2001), data: undefined, deletedAt: 2001 };
    await server.push({ records: [createVersion('2026-03-01', 1000), tombstone] });
    await phone.actions.syncNow();
    expect(await listEntryDates(phone)).toEqual(['2026-03-01']);
  });

  test.each([
    ['deleting', deleteEntry, [TEST_DATE]],
    ['moving', moveToMay, ['2026-05-01']],
  ])(
    '%s one copy of an entry that is on two dates leaves one',
    async (_name, edit, expectedDates) => {
      const { phone, server } = await createSyncFixture();
      server.insertRecord(createVersion('2026-03-01', 1000));
      server.insertRecord(createVersion(TEST_DATE, 2000));
      await phone.actions.syncNow();
      await edit(phone);
      await phone.actions.syncNow();
      expect(await listEntryDates(phone)).toEqual(expectedDates);
    },
  );
});
