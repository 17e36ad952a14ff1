import { FakeTimeZone } from '../../../dev/services/FakeTimeZone';
import { createFoodEntry, createSyncFixture } from '../../../test/support/sync/syncFixtures';
import { refreshTimeZone } from './refreshTimeZone';

async function countRefreshes({ hasDeviceMoved = true, remainingWriteCount = Infinity }) {
  const { phone } = await createSyncFixture();
  const timeZone = Object.assign(new FakeTimeZone(), { hasDeviceMoved });
  const refresh = jest.spyOn(timeZone, 'refresh');
  phone.storage.remainingWriteCount = remainingWriteCount;
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await refreshTimeZone(phone.account, timeZone);
  await phone.account.close();
  return refresh.mock.calls.length;
}

test('a changed time zone is adopted', async () => {
  expect(await countRefreshes({})).toBe(1);
});

test('an unchanged time zone does not restart the app', async () => {
  expect(await countRefreshes({ hasDeviceMoved: false })).toBe(0);
});

test('the app does not restart while a record is only in memory', async () => {
  expect(await countRefreshes({ remainingWriteCount: 0 })).toBe(0);
});
