import { mapHighestSteps } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { readDeviceState } from '@/store/deviceState/deviceState';

import { createFakeServices, type FakeServices } from '../../../dev/services/createFakeServices';
import { InMemorySyncServer } from '../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import { connectStepSource, disconnectStepSource, pullSteps } from './pullSteps';
import { stepConnectionsState } from './stepConnections';

const TODAY = '2027-01-14';

let services: FakeServices;
let device: SimulatedDevice;

beforeEach(async () => {
  services = createFakeServices();
  services.clock.setTime(new Date(`${TODAY}T12:00`));
  services.deviceSteps.days = [{ date: TODAY, steps: 6000 }];
  device = await new SimulatedDevice(
    new InMemorySyncServer(services.clock),
    services.clock,
  ).launch();
});
afterEach(() => device.account.close());

function connectSource(source = services.deviceSteps) {
  return connectStepSource(device.account, source, services.clock.now());
}

async function pullAndReadSteps(date = TODAY) {
  await pullSteps(device.account, services);
  const records = await device.actions.readRecords('stepDay');
  return mapHighestSteps(records.map(({ data }) => data)).get(date);
}

async function readStatus() {
  return (await readDeviceState(device.account, stepConnectionsState)).health?.status;
}

test('reads no source that the member has not connected', async () => {
  await pullSteps(device.account, services);
  expect(services.deviceSteps.requestedRanges).toEqual([]);
});

test('takes the higher of two sources that recorded one walk', async () => {
  services.fitbitSteps.days = [{ date: TODAY, steps: 6400 }];
  await connectSource();
  await connectSource(services.fitbitSteps);
  expect(await pullAndReadSteps()).toBe(6400);
});

test('stores no status after a cancelled consent screen', async () => {
  services.deviceSteps.promptResult = 'cancelled';
  await connectSource();
  expect(await readStatus()).toBeUndefined();
});

test('never lowers a stored count', async () => {
  await connectSource();
  services.deviceSteps.days = [{ date: TODAY, steps: 100 }];
  expect(await pullAndReadSteps()).toBe(6000);
});

test('backfills the days since the last pull after a restart', async () => {
  await connectSource();
  services.clock.advanceBy(40 * millisecondsInDay);
  services.deviceSteps.days = [{ date: '2027-01-15', steps: 9000 }];
  await device.launch();
  expect(await pullAndReadSteps('2027-01-15')).toBe(9000);
});

test('reports a source that returns nothing as empty', async () => {
  services.deviceSteps.days = [];
  await connectSource();
  expect(await readStatus()).toBe('empty');
});

test('reports a revoked permission as denied', async () => {
  await connectSource();
  services.deviceSteps.isGranted = false;
  await pullSteps(device.account, services);
  expect(await readStatus()).toBe('denied');
});

test('reconnects a denied source when its permission is restored', async () => {
  await connectSource();
  services.deviceSteps.isGranted = false;
  await pullSteps(device.account, services);
  services.deviceSteps.isGranted = true;
  await pullSteps(device.account, services);
  expect(await readStatus()).toBe('connected');
});

test('reads one source when the other fails', async () => {
  await connectSource();
  await connectSource(services.fitbitSteps);
  services.fitbitSteps.readSteps = () => Promise.reject(new Error('unreachable'));
  services.deviceSteps.days = [{ date: TODAY, steps: 7000 }];
  expect(await pullAndReadSteps()).toBe(7000);
});

test('keeps the history but stops reading after a disconnect', async () => {
  await connectSource();
  await disconnectStepSource(device.account, services.deviceSteps);
  Object.assign(services.deviceSteps, { isGranted: true, days: [{ date: TODAY, steps: 9000 }] });
  expect(await pullAndReadSteps()).toBe(6000);
});

test('resumes a source that another phone connected to the account', async () => {
  Object.assign(services.fitbitSteps, {
    isConnectedToAccount: async () => true,
    isGranted: true,
    days: [{ date: TODAY, steps: 4200 }],
  });
  expect(await pullAndReadSteps()).toBe(4200);
});
