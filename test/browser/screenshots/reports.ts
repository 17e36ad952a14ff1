import { randomUUID } from 'node:crypto';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { buyPaidPlan, createTestCoach, TEST_APPLICATION } from '../../support/coaching';
import { addTestComment, publishTestRecipe, reportAsNewMembers } from '../../support/community';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

export async function captureQueue({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.moderator });
  await pressButton(page, /^Moderation/);
  await waitForText(page, 'Seven-day skinny broth');
  await capture(page, 'queue');
  await pressButton(page, /^Seven-day skinny broth/);
  await waitForText(page, 'As reported');
  await capture(page, 'case');
  await pressButton(page, 'Remove');
  await capture(page, 'remove');
}

export async function captureSuspension({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const author = await createOnboardedMember(backend, { profile: { displayName: 'Max Shred' } });
  const commentId = await addTestComment(
    author,
    await publishTestRecipe(author),
    'Just stop eating.',
  );
  await reportAsNewMembers(backend, { type: 'comment', id: commentId }, 1, 'harassment');

  const page = await openApp({ user: TEST_LOGINS.moderator });
  await pressButton(page, /^Moderation/);
  await pressButton(page, /^Just stop eating/);
  await pressButton(page, 'Remove');
  await page.getByRole('switch', { name: 'Also suspend Max Shred' }).click();
  await pressButton(page, 'Remove and suspend');
  await waitForText(page, 'Max Shred is suspended');
  await selectTab(page, 'Accounts');
  await waitForText(page, 'Reinstate');
  await capture(page, 'suspended-accounts');
  await selectTab(page, 'Log');
  await waitForText(page, 'Suspended Max Shred');
  await capture(page, 'log');
}

export async function captureMessageReport({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const [coach, member] = await Promise.all([
    createTestCoach(backend),
    createOnboardedMember(backend),
  ]);
  const threadId = await buyPaidPlan(backend, member, coach);
  await coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'Skip dinner this week.' });

  const page = await openApp({ user: member });
  await selectTab(page, 'Connect');
  await pressButton(page, 'Chats');
  await pressButton(page, TEST_APPLICATION.name);
  await pressButton(page, /Skip dinner this week/);
  await capture(page, 'message');
  await pressButton(page, 'Report or block');
  await pressButton(page, 'Report message');
  await page.getByRole('radio', { name: 'Unsafe diet or health advice' }).click();
  await capture(page, 'message-report');
  await pressButton(page, 'Send report');
  await waitForText(page, 'Thank you. A moderator will take a look.');
}
