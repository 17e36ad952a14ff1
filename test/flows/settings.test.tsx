import { US_UNITS } from '@sorrel/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { chatOutbox } from '@/features/coaching/chatOutbox';
import { AccountStorage } from '@/store/persistence/AccountStorage';
import { getDeviceStateKey } from '@/store/persistence/storageFormat';

import { InMemoryKeyValueStorage } from '../../dev/services/InMemoryKeyValueStorage';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { pressButton, pressByRole } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

async function openSettings(options?: Parameters<typeof createOnboardedMember>[1]) {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend, options) });
  await pressButton('Settings');
  return device;
}

async function submitSlowerPace() {
  await pressButton(/Body and goal/);
  await pressByRole('radio', '0.25 kg');
  await pressButton('Save');
}

test('reopens 233 lb and 5 ft 11 in with the same values', async () => {
  await openSettings({ profile: { units: US_UNITS } });
  await pressButton(/Body and goal/);
  fireEvent.changeText(await screen.findByLabelText('Weight'), '233');
  fireEvent.changeText(screen.getByLabelText('Inches'), '11');
  await pressButton('Save');
  await pressButton('Use these targets');
  await pressButton(/Body and goal/);

  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('233');
  expect(screen.getByLabelText('Height in feet')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Inches')).toHaveDisplayValue('11');
});

test.each([
  ['Use these targets', '1,926'],
  ['Save and keep my current targets', '1,651'],
])('after "%s" the target is %s kcal', async (choice, expectedKcal) => {
  await openSettings();
  await submitSlowerPace();
  await pressButton(choice);

  expect(await screen.findByText(`Lose weight · ${expectedKcal} kcal a day`)).toBeOnTheScreen();
});

test('asks before discarding an edited form', async () => {
  await openSettings();
  await pressButton(/Your profile/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mira');
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Your profile, Meera' })).toBeOnTheScreen();
});

test('warns about unsynced changes before signing out', async () => {
  const device = await openSettings();
  device.setOnline(false);
  await submitSlowerPace();
  await pressButton('Use these targets');
  await pressButton('Sign out');

  expect(await screen.findByText(/\d+ changes haven’t synced yet/)).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('counts an unsent chat message in the sign-out warning', async () => {
  const user = await createOnboardedMember(sharedBackend);
  const storage = new InMemoryKeyValueStorage();
  const outbox = [
    { id: 'message', threadId: 'thread', text: 'Hello', createdAt: 0, failureReason: 'unknown' },
  ];
  await new AccountStorage(storage, user.uid).write(getDeviceStateKey(chatOutbox.key), outbox);
  await renderApp({ user, services: { storage } });
  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText('1 change hasn’t synced yet')).toBeOnTheScreen();
});
