import { screen, userEvent } from '@testing-library/react-native';

import { createTestEmail } from '../support/authEmulator';
import { waitForMailedCode } from '../support/inbox';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { simulatePress } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

const pasteText = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function enterMailedCode(email: string) {
  await pasteText('Six-digit code', await waitForMailedCode(email));
}

async function openPasswordSignIn(email: string) {
  await renderApp();
  await pasteText('E-mail address', email);
  await simulatePress('button', 'Use a password instead');
}

test('a mailed code signs a member in to Today', async () => {
  const { email } = await createOnboardedMember(sharedBackend);
  await renderApp();
  await pasteText('E-mail address', ` ${email.toUpperCase()}`);
  await simulatePress('button', 'Send me a code');
  await enterMailedCode(email);

  expect(await screen.findByText('Add your first meal')).toBeOnTheScreen();
});

test('signing up with a password confirms the address by code', async () => {
  const email = createTestEmail();
  await openPasswordSignIn(email);
  await simulatePress('button', 'Create an account');
  await pasteText('Password', 'a new password');
  await simulatePress('button', 'Create account');
  await enterMailedCode(email);

  await screen.findByText('Your address is confirmed');
  expect((await sharedBackend.auth.getUserByEmail(email)).emailVerified).toBe(true);
});

test('resetting the password signs the member in', async () => {
  const { email } = await createOnboardedMember(sharedBackend);
  await openPasswordSignIn(email);
  await simulatePress('button', 'Reset my password');
  await simulatePress('button', 'Send me a code');
  await enterMailedCode(email);
  await pasteText('New password', 'a new password');
  await simulatePress('button', 'Save and sign in');

  expect(await screen.findByText('Add your first meal')).toBeOnTheScreen();
});

test('a wrong password gets a generic refusal', async () => {
  await openPasswordSignIn((await sharedBackend.createTestUser()).email);
  await pasteText('Password', 'a wrong password');
  await simulatePress('button', 'Sign in');

  expect(await screen.findByText(/We could not sign you in/)).toBeOnTheScreen();
});

test('an unreachable server gets the offline message', async () => {
  const device = await renderApp();
  await pasteText('E-mail address', createTestEmail());
  device.setOnline(false);
  await simulatePress('button', 'Send me a code');

  expect(await screen.findByText(/We can’t reach Sorrel right now/)).toBeOnTheScreen();
});
