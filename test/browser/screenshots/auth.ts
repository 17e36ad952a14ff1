import { createTestEmail } from '../../support/authEmulator';
import type { ScenarioContext } from '../support/Scenario';

export async function captureCodeSignIn({ openApp, capture }: ScenarioContext) {
  const page = await openApp();
  const sendButton = page.getByRole('button', { name: 'Send me a code' });
  await sendButton.waitFor();
  await capture(page, 'welcome');

  await page.getByLabel('E-mail address').fill(createTestEmail());
  await page.context().setOffline(true);
  await sendButton.click();
  await page.getByText('We can’t reach Sorrel').waitFor();
  await capture(page, 'welcome-offline');

  await page.context().setOffline(false);
  await sendButton.click();
  await page.getByLabel('Six-digit code').fill('12');
  await capture(page, 'code');
  await page.getByLabel('Six-digit code').fill('120000');
  await page.getByText('That code doesn’t match').waitFor();
  await capture(page, 'code-incorrect');
}

export async function capturePasswordSignIn({ openApp, capture }: ScenarioContext) {
  const page = await openApp();
  await page.getByLabel('E-mail address').fill(createTestEmail());
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByLabel('Password', { exact: true }).fill('a wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('We could not sign you in').waitFor();
  await capture(page, 'password-refused');

  await page.route('**/accounts:signInWithPassword*', () => undefined);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('taking longer than usual').waitFor();
  await capture(page, 'password-slow');

  await page.getByRole('button', { name: 'Reset my password' }).click();
  await capture(page, 'reset');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByText('Choose a new password', { exact: true }).waitFor();
  await capture(page, 'new-password');
}

export async function captureSignUp({ openApp, capture }: ScenarioContext) {
  const page = await openApp();
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByText('Use 8 to 128 characters').waitFor();
  await capture(page, 'sign-up-invalid');

  await page.getByRole('textbox', { name: 'E-mail address' }).fill(createTestEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill('a new password');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByText('Confirm your address').waitFor();
  await capture(page, 'verify');
}
