import { readDeviceState } from '@/store/deviceState/deviceState';

import { createFakeServices, type FakeServices } from '../../../dev/services/createFakeServices';
import { InMemorySyncServer } from '../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import { createFoodEntry } from '../../../test/support/sync/syncFixtures';
import { cancelReminders, reminderDeliveryState, scheduleReminders } from './scheduleReminders';

const TODAY = '2027-01-14';

let services: FakeServices;
let device: SimulatedDevice;

beforeEach(async () => {
  services = createFakeServices();
  services.clock.setTime(new Date(`${TODAY}T12:30`));
  services.push.permission = 'granted';
  device = await new SimulatedDevice(
    new InMemorySyncServer(services.clock),
    services.clock,
  ).launch();
  await device.actions.saveRecord('reminder', { topic: 'lunch', times: ['13:00'], enabled: true });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await device.account.close();
});

async function scheduleAndListTypes() {
  await scheduleReminders(device.account, services);
  return services.push.pendingNotifications.map(({ trigger }) => trigger.type);
}

test('skips a logged lunch today and repeats daily again tomorrow', async () => {
  await device.actions.saveRecord('foodEntry', createFoodEntry({ date: TODAY, slot: 'lunch' }));
  expect(await scheduleAndListTypes()).not.toContain('daily');
  services.clock.setTime(new Date('2027-01-15T08:00'));
  expect(await scheduleAndListTypes()).toEqual(['daily']);
});

test('does not reschedule unchanged reminders', async () => {
  await scheduleReminders(device.account, services);
  const send = jest.spyOn(services.push, 'send');
  await scheduleReminders(device.account, services);
  expect(send).not.toHaveBeenCalled();
});

test('reschedules after the time zone changes', async () => {
  await scheduleReminders(device.account, services);
  const send = jest.spyOn(services.push, 'send');
  const nextOffset = new Date(services.clock.now()).getTimezoneOffset() + 60;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(nextOffset);
  await scheduleReminders(device.account, services);
  expect(send).toHaveBeenCalledTimes(1);
});

test('cancels a class reminder that version 1.0.0 scheduled', async () => {
  const trigger = { type: 'once', timestamp: 1 } as const;
  await services.push.send({ id: 'class:1', title: '', body: '', data: {}, trigger });
  expect(await scheduleAndListTypes()).toEqual(['daily']);
});

test('leaves nothing pending when a sign-out overlaps an update', async () => {
  await Promise.all([scheduleReminders(device.account, services), cancelReminders(services)]);
  expect(services.push.pendingNotifications).toEqual([]);
});

test('stores the delivery state "failed" when scheduling throws', async () => {
  jest.spyOn(services.push, 'send').mockRejectedValueOnce(new Error('scheduler is unavailable'));
  await scheduleReminders(device.account, services);
  expect(await readDeviceState(device.account, reminderDeliveryState)).toBe('failed');
});

test('schedules on the update after a failure', async () => {
  jest.spyOn(services.push, 'send').mockRejectedValueOnce(new Error('scheduler is unavailable'));
  await scheduleReminders(device.account, services);
  expect(await scheduleAndListTypes()).toEqual(['daily']);
});
