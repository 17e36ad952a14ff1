import { combineDateAndTime, toLocalDate } from '@sorrel/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { FakeClock } from '../../dev/services/FakeClock';
import { FakePushService } from '../../dev/services/FakePushService';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

/** Switches a reminder on at 10:30, half an hour after the first default water reminder. */
async function enableReminder(name: string, promptResult: 'granted' | 'denied') {
  const clock = new FakeClock();
  // Yesterday, because the server refuses records from the future.
  clock.setTime(combineDateAndTime(toLocalDate(clock.now() - millisecondsInDay), '10:30'));
  const push = Object.assign(new FakePushService(), { promptResult });
  const user = await createOnboardedMember(sharedBackend);
  const device = await renderApp({ user, services: { clock, push } });
  await pressButton('Settings');
  await pressButton(/^Reminders/);
  fireEvent(await screen.findByLabelText(name), 'valueChange', true);
  return { device, push };
}

test('acceptance check 11: with permission denied, a banner explains the water reminder', async () => {
  const { push } = await enableReminder('Water', 'denied');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(await screen.findByText('3 times a day')).toBeOnTheScreen();
  expect(push.pendingNotifications).toEqual([]);
});

test('shows a due reminder on Today when permission is denied', async () => {
  await enableReminder('Water', 'denied');
  await screen.findByText('3 times a day');
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByText('Time for some water')).toBeOnTheScreen();
});

test.each([
  ['Workout', 'Save workout'],
  ['Dinner', 'Change meal, now Dinner'],
])('opens the screen of the %s reminder from its notification', async (name, expectedButton) => {
  const { push } = await enableReminder(name, 'granted');
  await waitFor(() => expect(push.pendingNotifications).toHaveLength(1));
  act(() => push.emitTap(push.pendingNotifications[0]?.data));

  expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
});

test('opens the steps screen when its notification launches the app', async () => {
  const { device, push } = await enableReminder('Steps', 'granted');
  await waitFor(() => expect(push.pendingNotifications).toHaveLength(1));
  push.launchTapData = push.pendingNotifications[0]?.data;
  await device.launch();

  expect(await screen.findByRole('button', { name: 'Save steps' })).toBeOnTheScreen();
});

test('cancels reminders at sign-out', async () => {
  const { push } = await enableReminder('Water', 'granted');
  await waitFor(() => expect(push.pendingNotifications).toHaveLength(3));
  await pressButton('Back');
  await pressButton('Sign out');
  // The dialog's button is the last one, and its label depends on whether sync has finished.
  await screen.findByRole('button', { name: 'Stay signed in' });
  const confirmButton = screen.getAllByRole('button', { name: /^Sign out/ }).at(-1);
  if (confirmButton) fireEvent.press(confirmButton);

  await waitFor(() => expect(push.pendingNotifications).toEqual([]));
});
