import { screen, userEvent } from '@testing-library/react-native';

import { createTestEmail } from '../support/authEmulator';
import { waitForMail } from '../support/inbox';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));
const fillField = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function enterMailedCode(email: string) {
  await fillField('Six-digit code', (await waitForMail(email)).text.match(/\d{6}/)![0]);
}

async function openPasswordSignIn(email: string) {
  await renderApp();
  await fillField('E-mail address', email);
  await pressButton('Use a password instead');
}

test('a mailed code signs a member in to Today', async () => {
  const { email } = await createOnboardedMember(sharedBackend);
  await renderApp();
  await fillField('E-mail address', ` ${email.toUpperCase()}`);
  await pressButton('Send me a code');
  await enterMailedCode(email);

  expect(await screen.findByText('Add your first meal')).toBeOnTheScreen();
});

test('signing up with a password confirms the address by code', async () => {
  const email = createTestEmail();
  await openPasswordSignIn(email);
  await pressButton('Create an account');
  await fillField('Password', 'a new password');
  await pressButton('Create account');
  await enterMailedCode(email);

  await screen.findByText('Your address is confirmed');
  expect((await sharedBackend.auth.getUserByEmail(email)).emailVerified).toBe(true);
});

test('resetting the password signs the member in', async () => {
  const { email } = await createOnboardedMember(sharedBackend);
  await openPasswordSignIn(email);
  await pressButton('Reset my password');
  await pressButton('Send me a code');
  await enterMailedCode(email);
  await fillField('New password', 'a new password');
  await pressButton('Save and sign in');

  expect(await screen.findByText('Add your first meal')).toBeOnTheScreen();
});

test('a wrong password gets a generic refusal', async () => {
  await openPasswordSignIn((await sharedBackend.createTestUser()).email);
  await fillField('Password', 'a wrong password');
  await pressButton('Sign in');

  expect(await screen.findByText(/We could not sign you in/)).toBeOnTheScreen();
});

test('an unreachable server gets the offline message', async () => {
  const device = await renderApp();
  await fillField('E-mail address', createTestEmail());
  device.setOnline(false);
  await pressButton('Send me a code');

  expect(await screen.findByText(/We can’t reach Sorrel right now/)).toBeOnTheScreen();
});
