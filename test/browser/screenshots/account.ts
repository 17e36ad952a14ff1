import { toLocalDate } from '@sorrel/domain';
import type { Page } from 'playwright-core';

import { createSampleDiary } from '../../../dev/seed/sampleDiary';
import { TEST_PASSWORD } from '../../support/authEmulator';
import { waitForMailedCode } from '../../support/inbox';
import { createOnboardedMember } from '../../support/onboardedMember';
import { testEnvironment } from '../../support/testEnvironment';
import { pressButton, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function openSettings(
  { openApp, backend }: ScenarioContext,
  options?: Parameters<typeof createOnboardedMember>[1],
): Promise<Page> {
  const page = await openApp({ user: await createOnboardedMember(backend, options) });
  await pressButton(page, 'Settings');
  return page;
}

async function submitPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Continue');
}

export async function captureAccountRows(context: ScenarioContext) {
  const page = await openSettings(context);
  await waitForText(page, 'Everything is synced');
  await page.getByText('Contact support').scrollIntoViewIfNeeded();
  await context.capture(page, 'rows');
  await page.context().setOffline(true);
  await pressButton(page, 'Units');
  await page.getByRole('radio', { name: 'lb' }).click();
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await context.capture(page, 'rows-offline');
  await page.route('**/sync.push*', (route) => route.fulfill({ status: 503 }));
  await page.context().setOffline(false);
  await waitForText(page, 'Sync didn’t finish');
  await context.capture(page, 'rows-sync-error');
}

export async function captureExport(context: ScenarioContext) {
  const records = createSampleDiary(toLocalDate(Date.now()), 14);
  const page = await openSettings(context, { records });
  await pressButton(page, 'Export your data');
  await context.capture(page, 'export');
  await pressButton(page, /^Export$/);
  await waitForText(page, 'Your file is ready');
  await context.capture(page, 'export-ready');

  await page.getByRole('radio', { name: 'Account data' }).click();
  await page.context().setOffline(true);
  await pressButton(page, /^Export$/);
  await waitForText(page, 'needs a connection');
  await context.capture(page, 'export-offline');
  await page.context().setOffline(false);
  // The request is never answered, which holds the progress bar still.
  await page.route('**/sync.pull*', () => undefined);
  await pressButton(page, /^Export$/);
  await waitForText(page, '18%');
  await context.capture(page, 'export-running');
}

export async function captureEmptyExport(context: ScenarioContext) {
  const page = await openSettings(context);
  await pressButton(page, 'Export your data');
  await pressButton(page, /^Export$/);
  await waitForText(page, 'no food in your diary');
  await context.capture(page, 'export-empty');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await pressButton(page, /^Export$/);
  await waitForText(page, 'no meal or recipe photos');
  await context.capture(page, 'export-no-photos');
}

export async function capturePasswordChange(context: ScenarioContext) {
  const page = await openSettings(context);
  await pressButton(page, /^Password/);
  await submitPassword(page, 'wrong password');
  await waitForText(page, 'We could not sign you in');
  await context.capture(page, 'identity-refused');
  await pressButton(page, 'Send me a code instead');
  await waitForText(page, 'Check your inbox');
  await context.capture(page, 'identity-code');
  await pressButton(page, 'Use a password instead');
  await submitPassword(page, TEST_PASSWORD);
  await waitForText(page, 'Choose a new password');
  await context.capture(page, 'new-password');
}

export async function captureDeletion(context: ScenarioContext) {
  const page = await openSettings(context, { role: 'coach' });
  await pressButton(page, 'Delete account');
  await waitForText(page, 'Your coaching ends');
  await context.capture(page, 'delete');
  await pressButton(page, 'Continue');
  await context.capture(page, 'identity');
  await submitPassword(page, TEST_PASSWORD);
  await waitForText(page, 'Delete your account for good?');
  await context.capture(page, 'delete-confirm');
  await page.context().setOffline(true);
  await pressButton(page, 'Delete my account');
  await waitForText(page, 'We can’t reach Sorrel');
  await context.capture(page, 'delete-offline');
}

export async function captureOnboardingExit({ openApp, backend, capture }: ScenarioContext) {
  const page = await openApp({ user: await backend.createTestUser() });
  await pressButton(page, 'Back');
  await waitForText(page, 'Leave for now?');
  await capture(page, 'onboarding-exit');
}

export async function captureDeletionPage({ openApp, backend, capture }: ScenarioContext) {
  const { email } = await backend.createTestUser();
  const page = await openApp();
  await page.goto(`${testEnvironment.functionsUrl}/deleteAccount`);
  await capture(page, 'web');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').fill('12');
  await pressButton(page, 'Delete my account');
  await waitForText(page, 'Enter all six digits');
  await capture(page, 'web-code');
  await page.getByLabel('Six-digit code').fill(await waitForMailedCode(email));
  await pressButton(page, 'Delete my account');
  await waitForText(page, 'Your account is deleted');
  await capture(page, 'web-deleted');
}
