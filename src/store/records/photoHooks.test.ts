import {
  createFoodEntry,
  createSyncFixture,
  syncInOrder,
  TEST_DATE,
} from '../../../test/support/sync/syncFixtures';
import { findUnusedPhotoNames } from './photoHooks';

const PHOTO_DATE = '2025-06-02';
const OTHER_DATE = '2025-03-02';

async function relaunchWithOldEntries() {
  const { phone } = await createSyncFixture();
  await phone.actions.writeRecords([
    { type: 'foodEntry', data: createFoodEntry({ date: PHOTO_DATE, photoFileName: 'old.jpg' }) },
    { type: 'foodEntry', data: createFoodEntry({ date: OTHER_DATE }) },
  ]);
  await phone.actions.syncNow();
  await phone.account.close();
  return phone.launch();
}

test('a photo of an entry that is not loaded is in use', async () => {
  const phone = await relaunchWithOldEntries();
  const unusedNames = await findUnusedPhotoNames(phone.account, ['old.jpg', 'lost.jpg']);
  expect(unusedNames).toEqual(['lost.jpg']);
});

test('the search loads no partition that lacks the photo', async () => {
  const phone = await relaunchWithOldEntries();
  await findUnusedPhotoNames(phone.account, ['old.jpg']);
  expect(Object.keys(phone.state.records.partitions)).not.toContain('foodEntry/2025-03/0');
});

test('a photo of an entry that is not stored yet is in use', async () => {
  const phone = await relaunchWithOldEntries();
  phone.storage.remainingWriteCount = 0;
  const entry = createFoodEntry({ date: TEST_DATE, photoFileName: 'new.jpg' });
  await phone.actions.saveRecord('foodEntry', entry);
  expect(await findUnusedPhotoNames(phone.account, ['new.jpg'])).toEqual([]);
  await phone.account.close();
});

test('no photo is unused while a move that lost to another phone’s awaits its pull', async () => {
  const { phone, tablet, clock } = await createSyncFixture();
  await phone.actions.saveRecord('foodEntry', createFoodEntry({ photoFileName: 'lunch.jpg' }));
  await syncInOrder(phone, tablet);
  const [entry] = await phone.actions.readRecords('foodEntry');
  await phone.actions.updateRecord(entry!, { date: PHOTO_DATE });
  clock.advanceBy(1000);
  await tablet.actions.updateRecord(entry!, { date: OTHER_DATE });
  await tablet.actions.syncNow();
  phone.faults = [null, 'dropRequest', 'dropRequest'];
  await phone.actions.syncNow();

  expect(await findUnusedPhotoNames(phone.account, ['lunch.jpg'])).toBeNull();
});
