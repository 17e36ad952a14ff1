import { findTargetPeriod, MAX_CLOCK_SKEW_MS } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { createSampleProfile } from '../../../dev/seed/sampleMember';
import {
  createFoodEntry,
  createSyncFixture,
  syncInOrder,
  TEST_DATE,
} from '../../../test/support/sync/syncFixtures';
import { selectProfileStatus } from '../records/recordSelectors';
import { selectSyncStatus } from './useSyncStatus';

const LUNCH = { type: 'foodEntry', id: 'lunch', date: TEST_DATE };

async function createFixtureWithLunch() {
  const fixture = await createSyncFixture();
  await fixture.phone.actions.saveRecord('foodEntry', createFoodEntry(), LUNCH.id);
  await syncInOrder(fixture.phone, fixture.tablet);
  return fixture;
}

test('a lunch that is deleted while another phone is offline stays deleted', async () => {
  const { phone, tablet } = await createFixtureWithLunch();
  await phone.actions.deleteRecord(LUNCH);
  await syncInOrder(phone, tablet, phone);
  expect(await phone.actions.readRecords('foodEntry')).toEqual([]);
  expect(await tablet.actions.readRecords('foodEntry')).toEqual([]);
});

test('an unsynced weight on one phone and a breakfast on another both survive', async () => {
  const { phone, tablet } = await createSyncFixture();
  await phone.actions.saveRecord('weightEntry', { date: TEST_DATE, kg: 70 }, TEST_DATE);
  await tablet.actions.saveRecord('foodEntry', createFoodEntry({ slot: 'breakfast' }));
  await syncInOrder(tablet, phone, tablet);
  for (const device of [phone, tablet]) {
    expect(await device.actions.readRecords('weightEntry')).toHaveLength(1);
    expect(await device.actions.readRecords('foodEntry')).toHaveLength(1);
  }
});

test('an edit made while a sync is in flight is kept and not duplicated', async () => {
  const { phone, tablet } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry(), LUNCH.id);
  phone.onRequestHandled = () => {
    phone.onRequestHandled = undefined;
    return phone.actions.saveRecord('foodEntry', createFoodEntry({ slot: 'dinner' }), LUNCH.id);
  };
  await syncInOrder(phone, tablet);
  expect(await tablet.actions.readRecords('foodEntry')).toMatchObject([
    { data: { slot: 'dinner' } },
  ]);
});

test('Undo restores a record on a device that has already synced its deletion', async () => {
  const { phone, tablet } = await createFixtureWithLunch();
  const undo = await phone.actions.deleteRecord(LUNCH);
  await syncInOrder(phone, tablet);
  await undo();
  await syncInOrder(phone, tablet);
  expect(await tablet.actions.readRecords('foodEntry')).toHaveLength(1);
});

test('yesterday keeps its target when the target changes', async () => {
  const { phone, clock } = await createSyncFixture();
  const profile = createSampleProfile(TEST_DATE);
  const macros = { proteinG: 100, fatG: 50, carbG: 200 };
  await phone.actions.saveProfile(profile, { ...macros, kcalTarget: 2000 });
  clock.advanceBy(millisecondsInDay);
  await phone.actions.saveProfile(profile, { ...macros, kcalTarget: 1700 });

  const history = (await phone.actions.readRecords('targetPeriod')).map(({ data }) => data);
  expect(findTargetPeriod(history, TEST_DATE)?.kcalTarget).toBe(2000);
  expect(findTargetPeriod(history, '2026-04-21')?.kcalTarget).toBe(1700);
});

test('an offline edit from a clock that is a year ahead loses to a later deletion', async () => {
  const { phone, tablet, clock } = await createFixtureWithLunch();
  phone.clockSkewMs = 365 * millisecondsInDay;
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ slot: 'dinner' }), LUNCH.id);
  clock.advanceBy(millisecondsInDay);
  await tablet.actions.deleteRecord(LUNCH);
  clock.advanceBy(millisecondsInDay);
  await syncInOrder(tablet, phone);
  expect(await phone.actions.readRecords('foodEntry')).toEqual([]);
});

test('an offline edit from a clock that is a year behind wins against an earlier edit', async () => {
  const { phone, tablet, clock } = await createFixtureWithLunch();
  phone.clockSkewMs = -365 * millisecondsInDay;
  await phone.actions.syncNow();
  await phone.launch();
  clock.advanceBy(millisecondsInDay);
  await tablet.actions.saveRecord('foodEntry', createFoodEntry({ slot: 'snack' }), LUNCH.id);
  clock.advanceBy(millisecondsInDay);
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ slot: 'dinner' }), LUNCH.id);
  await syncInOrder(tablet, phone);
  expect(await phone.actions.readRecords('foodEntry')).toMatchObject([
    { data: { slot: 'dinner' } },
  ]);
});

test('a sync ends when the edited version is exactly at the clock skew limit', async () => {
  const { phone, tablet } = await createSyncFixture();
  phone.clockSkewMs = MAX_CLOCK_SKEW_MS;
  await phone.actions.saveRecord('foodEntry', createFoodEntry(), LUNCH.id);
  await syncInOrder(phone, tablet);
  await tablet.actions.deleteRecord(LUNCH);
  await tablet.actions.syncNow();
  expect(selectSyncStatus(tablet.state)).toMatchObject({ phase: 'error', pendingCount: 1 });
});

test('a rejected record becomes failed and blocks no other', async () => {
  const { phone, server } = await createSyncFixture();
  await phone.actions.deleteRecord({ type: 'retiredType', id: 'a' });
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await phone.actions.syncNow();
  expect(selectSyncStatus(phone.state)).toMatchObject({ pendingCount: 0, failedCount: 1 });
  expect(server.records.size).toBe(1);
});

test('the profile is absent only after the server has confirmed it', async () => {
  const { phone } = await createSyncFixture();
  phone.faults = ['dropResponse'];
  await phone.actions.syncNow();
  expect(selectProfileStatus(phone.state)).toBe('unknown');
  await phone.actions.syncNow();
  expect(selectProfileStatus(phone.state)).toBe('absent');
});

test('a profile that only a later release can read does not open onboarding', async () => {
  const { phone, server } = await createSyncFixture();
  const data = { ...createSampleProfile(TEST_DATE), goal: 'recomposition' };
  server.insertRecord({ type: 'profile', id: 'profile', updatedAt: 1, deviceId: 'newer', data });
  await phone.actions.syncNow();
  expect(selectProfileStatus(phone.state)).toBe('unknown');
});

test('a record type from a later release is stored', async () => {
  const { phone, server } = await createSyncFixture();
  server.insertRecord({
    type: 'mood',
    id: 'a',
    updatedAt: 1,
    deviceId: 'newer',
    data: { score: 4 },
  });
  await phone.actions.syncNow();
  await phone.account.flush();
  expect(phone.storage.values.get('accounts/member/records/mood#0')).toContain('"score":4');
});

test('an edit keeps a field that a later release added', async () => {
  const { phone, server } = await createSyncFixture();
  const data = { ...createFoodEntry(), note: 'with pickles' };
  server.insertRecord({ ...LUNCH, updatedAt: 1, deviceId: 'newer', data });
  await phone.actions.syncNow();
  const [record] = await phone.actions.readRecords('foodEntry');
  await phone.actions.updateRecord(record!, { slot: 'dinner' });

  const push = jest.spyOn(server, 'push');
  await phone.actions.syncNow();
  expect(push.mock.calls[0]?.[0].records[0]?.data).toEqual({ ...data, slot: 'dinner' });
});
