import { toLocalDate } from '@sorrel/domain';

import { connectStepSource } from '@/features/steps/pullSteps';
import type { AppServices } from '@/services/AppServices';
import type { AuthSession } from '@/services/auth/AuthService';
import { acquireAccount } from '@/store/account/acquireAccount';

import { createFakeServices } from '../dev/services/createFakeServices';
import { FakePushService } from '../dev/services/FakePushService';
import { refreshInBackground } from './refreshInBackground';

const SESSION = { uid: 'member', email: 'member@example.com' };

/** Returns an offline phone with its app open and 6,000 steps that have not been pulled. */
async function createPhone() {
  const fakes = createFakeServices();
  fakes.network.setOnline(false);
  const listeners = new Set<(session: AuthSession | null) => void>();
  let currentSession: AuthSession | null = SESSION;
  const subscribe = (listener: (session: AuthSession | null) => void) => {
    listener(currentSession);
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const endSession = () => listeners.forEach((listener) => listener(null));
  const setSignedOut = () => {
    currentSession = null;
  };
  const api = { sync: { push: {}, pull: {} } };
  const services = { ...fakes, api, auth: { subscribe } } as unknown as AppServices;
  const appLease = acquireAccount(SESSION.uid, services);
  await connectStepSource(await appLease.account, fakes.deviceSteps, fakes.clock.now());
  fakes.deviceSteps.days = [{ date: toLocalDate(fakes.clock.now()), steps: 6000 }];
  return { services, fakes, appLease, endSession, setSignedOut };
}

async function readStepsAndRelease({ account, release }: ReturnType<typeof acquireAccount>) {
  const records = await (await account).actions.readRecords('stepDay');
  await release();
  return records.map(({ data }) => data.steps);
}

test('stores steps while the app is closed', async () => {
  const { services, appLease } = await createPhone();
  await appLease.release();
  await refreshInBackground(services);
  expect(await readStepsAndRelease(acquireAccount(SESSION.uid, services))).toEqual([6000]);
});

test('writes to the store of a running app, and leaves it open', async () => {
  const { services, appLease } = await createPhone();
  await refreshInBackground(services);
  expect(await readStepsAndRelease(appLease)).toEqual([6000]);
});

test('does not share an account whose session has ended with the next session', async () => {
  const { services, appLease, endSession } = await createPhone();
  endSession();
  await refreshInBackground(services);
  await appLease.release();
  expect(await readStepsAndRelease(acquireAccount(SESSION.uid, services))).toEqual([6000]);
});

async function createClosedPhoneWithReminder() {
  const phone = await createPhone();
  const reminder = { topic: 'water' as const, times: ['10:00'], enabled: true };
  await (await phone.appLease.account).actions.saveRecord('reminder', reminder, 'water');
  await phone.appLease.release();
  await phone.fakes.push.requestPermission();
  await refreshInBackground(phone.services);
  return phone;
}

test('does not replace unchanged reminders from a new process', async () => {
  const { services } = await createClosedPhoneWithReminder();
  const push = new FakePushService();
  await push.requestPermission();
  await refreshInBackground({ ...services, push });
  expect(push.pendingNotifications).toEqual([]);
});

test('cancels the reminders when the session has ended while the app was closed', async () => {
  const { services, fakes, setSignedOut } = await createClosedPhoneWithReminder();
  expect(fakes.push.pendingNotifications).toHaveLength(1);

  setSignedOut();
  await refreshInBackground(services);
  expect(fakes.push.pendingNotifications).toHaveLength(0);
});
