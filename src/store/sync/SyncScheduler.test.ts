import { millisecondsInMinute } from 'date-fns/constants';

import { createFoodEntry, createSyncFixture } from '../../../test/support/sync/syncFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a running phone that has logged a meal during ten minutes of server outage. */
async function logDuringOutage() {
  const { phone, server } = await createSyncFixture();
  const push = jest.spyOn(server, 'push').mockRejectedValue(new Error('Firestore is unavailable'));
  phone.account.scheduler.start(jest.fn());
  await phone.actions.saveRecord('foodEntry', createFoodEntry());
  await jest.advanceTimersByTimeAsync(10 * millisecondsInMinute);
  return { phone, server, push };
}

test('an outage is reported as a delayed sync', async () => {
  const { phone } = await logDuringOutage();
  expect(phone.state.sync.isDelayed).toBe(true);
});

test('retries during an outage back off', async () => {
  const { push } = await logDuringOutage();
  expect(push.mock.calls.length).toBeLessThan(20);
});

test('a record is pushed after the outage without any action', async () => {
  const { server, push } = await logDuringOutage();
  push.mockRestore();
  await jest.advanceTimersByTimeAsync(5 * millisecondsInMinute);
  expect(server.records.size).toBe(1);
});

test('no retry follows a sign-out', async () => {
  const { phone, push } = await logDuringOutage();
  await phone.account.erase();
  push.mockClear();
  await jest.advanceTimersByTimeAsync(10 * millisecondsInMinute);
  expect(push).not.toHaveBeenCalled();
});
