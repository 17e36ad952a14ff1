import { toLocalDate } from '@sorrel/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Page } from 'playwright-core';

import {
  createProfileRecords,
  createSampleProfile,
  saveMemberRecords,
} from '../../../dev/seed/sampleMember';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { createClassInput, scheduleTestClass } from '../../support/classes';
import { createTestCoach } from '../../support/coaching';
import { createOnboardedMember } from '../../support/onboardedMember';
import type { ScenarioContext } from '../support/Scenario';

async function openSchedule(page: Page) {
  await page.getByRole('tab', { name: 'Connect' }).click();
  await page.getByRole('tab', { name: 'Classes' }).click();
}

export async function captureSchedule({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.member });
  await openSchedule(page);
  await page.getByText('Cook-along: dal').waitFor();
  await capture(page, 'schedule');
  await page
    .getByText('Cook-along: dal')
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await capture(page, 'schedule-later');

  await page.getByText('Cook-along: dal').click();
  await page.getByText('Your coach for this class').waitFor();
  await capture(page, 'detail');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Join: Gentle flow' }).click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 1);
  await capture(page, 'room-live');
}

export async function captureOfflineSchedule({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.member });
  await page.getByRole('tab', { name: 'Connect' }).waitFor();
  await page.context().setOffline(true);
  await openSchedule(page);
  await page.getByText('This needs a connection').waitFor();
  await capture(page, 'schedule-offline');
}

export async function captureRoomStates({ openApp, capture, backend }: ScenarioContext) {
  const [coach, user] = [await createTestCoach(backend), await createOnboardedMember(backend)];
  const details = createClassInput(Date.now() + 5 * millisecondsInMinute, {
    title: 'Lunchtime mobility',
  });
  const classId = await scheduleTestClass(coach, details);
  await user.api.classes.setRsvp({ classId, isGoing: true });
  const page = await openApp({ user });
  await page.getByRole('button', { name: 'Join: Lunchtime mobility' }).click();
  await page.getByText('You’re in').waitFor();
  await capture(page, 'room-waiting');

  await coach.api.classHosting.start({ classId });
  await page.getByText('We’ll pick the class up').waitFor();
  await capture(page, 'room-reconnecting');

  await coach.api.classHosting.end({ classId });
  await page.getByText('That’s a wrap').waitFor();
  await capture(page, 'room-ended');
}

export async function captureCancellation({ openApp, capture, backend }: ScenarioContext) {
  const [coach, user] = [await createTestCoach(backend), await createOnboardedMember(backend)];
  const classId = await scheduleTestClass(coach, createClassInput(Date.now() + millisecondsInDay));
  await user.api.classes.setRsvp({ classId, isGoing: true });
  await coach.api.classHosting.cancel({ classId });
  const page = await openApp({ user });
  await page.getByLabel('1 new notification').click();
  await page.getByText('Desk stretch is cancelled').waitFor();
  await capture(page, 'notifications');

  await page.getByText('Desk stretch is cancelled').click();
  await page.getByText('This class was cancelled.').waitFor();
  await capture(page, 'detail-cancelled');
}

export async function captureHosting({ openApp, capture, backend }: ScenarioContext) {
  const coach = await createTestCoach(backend);
  const currentDate = toLocalDate(Date.now());
  await saveMemberRecords(
    backend,
    coach.uid,
    createProfileRecords(createSampleProfile(currentDate), currentDate),
  );
  const page = await openApp({ user: coach });
  await page.getByText('Coach console').click();
  await page.getByRole('tab', { name: 'Classes' }).click();
  await page.getByText('No classes scheduled').waitFor();
  await capture(page, 'hosting-empty');

  await page.getByRole('button', { name: 'Schedule a class' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Cook-along: rajma');
  await capture(page, 'editor');
  await page
    .getByRole('textbox', { name: 'Stream address' })
    .fill('https://localhost/class/index.m3u8');
  await scheduleTestClass(coach, createClassInput(Date.now() + 5 * millisecondsInMinute));
  await page.getByRole('button', { name: 'Save class' }).click();
  await page.getByRole('button', { name: 'Host: Desk stretch' }).waitFor();
  await capture(page, 'hosting');
  await page.getByText('Cook-along: rajma').click();
  await page.getByRole('button', { name: 'Repeat next week' }).waitFor();
  await capture(page, 'host-detail');
  await page.getByRole('button', { name: 'Repeat next week' }).click();
  await page.getByRole('button', { name: 'Save class' }).click();
  await page.getByRole('button', { name: 'Save class' }).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Cook-along: rajma').nth(1).waitFor();

  await page.getByRole('button', { name: 'Host: Desk stretch' }).click();
  await page.getByText('Ready when you are').waitFor();
  await capture(page, 'host-waiting');
  await page.getByRole('button', { name: 'Start class' }).click();
  await page.getByRole('textbox', { name: 'Send a cue' }).fill('Roll your shoulders back.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByText('Roll your shoulders back.').waitFor();
  await capture(page, 'host-live');
  await page.getByRole('button', { name: 'End class' }).click();
  await capture(page, 'host-end');
  await page.getByRole('button', { name: 'End class' }).last().click();
  await page.getByText('That’s a wrap').waitFor();
}
