import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { takeMealPhoto } from '../support/camera';
import { createOnboardedMember } from '../support/onboardedMember';
import { PHOTO_CONSENT_RECORD } from '../support/photoConsent';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

async function queueOfflinePhoto() {
  const user = await createOnboardedMember(sharedBackend, { records: [PHOTO_CONSENT_RECORD] });
  const device = await renderApp({ user });
  await screen.findByText('Hello, Meera');
  device.setOnline(false);
  await takeMealPhoto();
  await screen.findByText('Pending until you’re online');
  return device;
}

test('an offline photo is pending, survives a restart and is analysed on reconnect', async () => {
  const device = await queueOfflinePhoto();
  await device.launch();
  expect(await screen.findByText('Pending until you’re online')).toBeOnTheScreen();

  device.setOnline(true);

  expect(await screen.findByText('Ready to check')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories: 0 of 1,651 kcal')).toBeOnTheScreen();
});

test('a queued photo is not sent after consent is revoked', async () => {
  const device = await queueOfflinePhoto();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  fireEvent(await screen.findByLabelText('Photo estimates'), 'valueChange', false);
  await screen.findByText('Off. Meal photos stay on this phone');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  device.setOnline(true);

  expect(await screen.findByText('Needs your OK')).toBeOnTheScreen();
});

test('signing out deletes the photo files', async () => {
  const device = await queueOfflinePhoto();
  expect(await device.services.fileStorage.list('photos')).toHaveLength(1);

  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Stay signed in' });
  fireEvent.press(screen.getAllByRole('button', { name: /^Sign out/ }).at(-1)!);

  await waitFor(async () => expect(await device.services.fileStorage.list('photos')).toEqual([]));
});
