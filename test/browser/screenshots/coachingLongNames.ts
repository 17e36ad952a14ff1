import { toLocalDate } from '@sorrel/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import {
  createProfileRecords,
  createSampleProfile,
  saveMemberRecords,
} from '../../../dev/seed/sampleMember';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import type { TestBackend } from '../../support/backend';
import { createClassInput, scheduleTestClass } from '../../support/classes';
import { buyPaidPlan, createTestCoach } from '../../support/coaching';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

const COACH_NAME = 'Dr. Oluwadamilola Featherstonehaugh-Diaz';
const MEMBER_NAME = 'Maximiliana Wolfeschlegelstein';
const CLASS_TITLE = 'Slow stretching for shoulders, hips and long days at a desk';
const CLIENT_COUNT = 40;
const MESSAGE_COUNT = 50;

async function createPractice(backend: TestBackend) {
  const coach = await createTestCoach(backend, {
    name: COACH_NAME,
    languages: ['en', 'pt', 'yo', 'vi'],
  });
  const member = await createOnboardedMember(backend, { profile: { displayName: MEMBER_NAME } });
  return { coach, member, threadId: await buyPaidPlan(backend, member, coach) };
}

export async function captureMember({ openApp, capture, backend }: ScenarioContext) {
  const { coach, member, threadId } = await createPractice(backend);
  for (let index = 1; index <= MESSAGE_COUNT; index += 1) {
    await coach.api.chat.send({ threadId, messageId: randomUUID(), text: `Tip number ${index}.` });
  }
  const details = createClassInput(Date.now() + millisecondsInDay, { title: CLASS_TITLE });
  await scheduleTestClass(coach, details);

  const page = await openApp({ user: member });
  await pressButton(page, `Tip number ${MESSAGE_COUNT}.`);
  await page.getByRole('textbox', { name: 'Message' }).fill('We eat late. '.repeat(8));
  await capture(page, 'chat');
  await page.getByText(`Tip number ${MESSAGE_COUNT}.`).last().hover();
  const firstMessage = page.getByText('Tip number 1.');
  for (let step = 0; step < 100 && !(await firstMessage.isVisible()); step += 1) {
    await page.mouse.wheel(0, -400);
  }
  await firstMessage.scrollIntoViewIfNeeded();
  await capture(page, 'chat-history');
  await pressButton(page, 'More options');
  await pressButton(page, 'Plan and diary sharing');
  await waitForText(page, 'Cancel plan');
  await capture(page, 'subscriptions');
  await pressButton(page, 'Everyday balance');
  await waitForText(page, 'No ratings yet');
  await capture(page, 'profile');
  await page.getByText(CLASS_TITLE).scrollIntoViewIfNeeded();
  await capture(page, 'profile-classes');
  await page.getByText(CLASS_TITLE).click();
  await waitForText(page, 'Your coach for this class');
  await capture(page, 'class');
}

export async function capturePractice({ openApp, capture, backend }: ScenarioContext) {
  const { coach, member, threadId } = await createPractice(backend);
  const currentDate = toLocalDate(Date.now());
  await saveMemberRecords(
    backend,
    coach.uid,
    createProfileRecords(createSampleProfile(currentDate), currentDate),
  );
  for (let index = 2; index <= CLIENT_COUNT; index += 1) {
    const profile = { displayName: `Client ${index}` };
    await buyPaidPlan(backend, await createOnboardedMember(backend, { profile }), coach);
  }
  await member.api.chat.send({ threadId, messageId: randomUUID(), text: 'Is rice fine at night?' });
  await scheduleTestClass(
    coach,
    createClassInput(Date.now() + 5 * millisecondsInMinute, { title: CLASS_TITLE }),
  );

  const page = await openApp({ user: coach });
  await pressButton(page, 'Coach console');
  await waitForText(page, 'Needs attention');
  await capture(page, 'clients');
  await pressButton(page, 'Chats');
  await waitForText(page, 'Is rice fine');
  await capture(page, 'chats');
  await pressButton(page, /^Back$/);
  await pressButton(page, new RegExp(`^${MEMBER_NAME}`));
  await waitForText(page, 'Weight trend');
  await capture(page, 'client');
  await pressButton(page, 'Plan meals');
  await pressButton(page, 'Generate a week');
  await capture(page, 'meal-plan');
  await pressButton(page, 'Assign to');
  await waitForText(page, /^Assigned/);
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);
  await selectTab(page, 'Classes');
  await pressButton(page, /^Host: /);
  await pressButton(page, 'Start class');
  await waitForText(page, 'We can’t reach your stream');
  await capture(page, 'host');
}

export async function captureSuspension({ openApp, capture, backend }: ScenarioContext) {
  await createPractice(backend);
  const page = await openApp({ user: TEST_LOGINS.moderator });
  await pressButton(page, 'Moderation');
  await selectTab(page, 'Coaches');
  await page.getByText('Active', { exact: true }).click();
  await page.getByRole('textbox', { name: 'Search by start of name' }).fill('dr. olu');
  await pressButton(page, COACH_NAME);
  await capture(page, 'review');
  await pressButton(page, /^Suspend/);
  await page.getByRole('textbox', { name: 'Reason' }).fill('Advice outside their credentials.');
  await capture(page, 'suspension');
  await pressButton(page, /^Suspend/);
  await page.getByRole('textbox', { name: 'Reason' }).waitFor({ state: 'hidden' });
  await capture(page, 'suspended');
}
