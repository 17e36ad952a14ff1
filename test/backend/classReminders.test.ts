import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { sendClassReminders } from '../../functions/src/classes/sendClassReminders';
import { createTestBackend, type TestUser } from '../support/backend';
import { createClassInput, scheduleTestClass } from '../support/classes';
import { createTestCoach } from '../support/coaching';

const backend = createTestBackend();
afterAll(() => backend.close());
const { clock, pushSenders } = backend.services;

/** Returns a function that lists the texts of the reminders that the device has received. */
async function registerDevice(user: TestUser) {
  const token = randomUUID();
  await user.api.notices.registerDevice({ platform: 'android', token });
  return () =>
    pushSenders.android.sentPushes
      .filter((push) => push.token === token && push.content.title.endsWith('is starting'))
      .map(({ content }) => content.body);
}

async function createSavedClass() {
  const [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
  const details = createClassInput(clock.now() + 15 * millisecondsInMinute);
  const classId = await scheduleTestClass(coach, details);
  await member.api.classes.setRsvp({ classId, isGoing: true });
  return { coach, classId, details, listReminders: await registerDevice(member) };
}

async function runJobAfterMinutes(minuteCount: number) {
  clock.advanceBy(minuteCount * millisecondsInMinute);
  await sendClassReminders(backend);
}

test('no reminder is sent before the doors open', async () => {
  const { listReminders } = await createSavedClass();
  await runJobAfterMinutes(3);
  expect(listReminders()).toEqual([]);
});

test('overlapping runs remind a member once', async () => {
  const { listReminders } = await createSavedClass();
  await Promise.all([runJobAfterMinutes(5), sendClassReminders(backend)]);
  expect(listReminders()).toEqual(['Anjali R.’s doors are open. Tap to join.']);
});

test('a reminder is still sent when the first runs after the doors open are missed', async () => {
  const { listReminders } = await createSavedClass();
  await runJobAfterMinutes(14);
  expect(listReminders()).toHaveLength(1);
});

test('the host is reminded', async () => {
  const listReminders = await registerDevice((await createSavedClass()).coach);
  await runJobAfterMinutes(5);
  expect(listReminders()).toEqual(['Doors are open. Tap to host.']);
});

test('a cancelled class has no reminder', async () => {
  const { coach, classId, listReminders } = await createSavedClass();
  await coach.api.classHosting.cancel({ classId });
  await runJobAfterMinutes(5);
  expect(listReminders()).toEqual([]);
});

test('a class that moves after its reminder has another at the new time', async () => {
  const { coach, classId, details, listReminders } = await createSavedClass();
  await runJobAfterMinutes(5);
  const startsAt = details.startsAt + 60 * millisecondsInMinute;
  await coach.api.classHosting.save({ classId, details: { ...details, startsAt } });
  await runJobAfterMinutes(60);
  expect(listReminders()).toHaveLength(2);
});
