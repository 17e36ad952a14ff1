import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { FakePushService } from '../../dev/services/FakePushService';
import { createClassInput, scheduleTestClass } from '../support/classes';
import { createTestCoach } from '../support/coaching';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

async function createMemberWithClass(title: string, minutesFromNow: number) {
  const [coach, user] = await Promise.all([
    createTestCoach(sharedBackend),
    createOnboardedMember(sharedBackend),
  ]);
  const details = createClassInput(Date.now() + minutesFromNow * millisecondsInMinute, { title });
  const classId = await scheduleTestClass(coach, details);
  await user.api.classes.setRsvp({ classId, isGoing: true });
  return { coach, user, classId, startsAt: details.startsAt };
}

test('Join is disabled 15 minutes before a class, and becomes enabled at 10', async () => {
  const title = `Stretch ${Date.now()}`;
  const { user, startsAt } = await createMemberWithClass(title, 15);
  const device = await renderApp({ user });
  await userEvent.press(await screen.findByRole('tab', { name: 'Connect' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Classes' }));

  expect(await screen.findByRole('button', { name: `Join: ${title}` })).toBeDisabled();

  device.services.clock.setTime(startsAt - 10 * millisecondsInMinute);
  await waitFor(() => expect(screen.getByRole('button', { name: `Join: ${title}` })).toBeEnabled());
});

test('a member who attends a class to its end can log it as a workout', async () => {
  const { coach, user, classId } = await createMemberWithClass('Evening flow', 5);
  await coach.api.classHosting.start({ classId });
  await renderApp({ user });
  await userEvent.press(await screen.findByRole('button', { name: 'Join: Evening flow' }));
  await screen.findByText('1 here');

  await coach.api.classHosting.end({ classId });
  await userEvent.press(await screen.findByRole('button', { name: 'Log 1 min as a workout' }));

  expect(await screen.findByText('Workout logged')).toBeOnTheScreen();
});

test('a push in the open app takes a cancelled class off Today', async () => {
  const { coach, user, classId } = await createMemberWithClass('Morning flow', 120);
  const push = new FakePushService();
  await renderApp({ user, services: { push } });
  await screen.findByText('Morning flow');

  await coach.api.classHosting.cancel({ classId });
  act(() => push.emitDelivery({ screen: 'ClassDetail', params: { classId } }));

  await waitFor(() => expect(screen.queryByText('Morning flow')).not.toBeOnTheScreen());
  expect(await screen.findByLabelText('1 new notification')).toBeOnTheScreen();
});

test('the page of a class shows that it ended while the member was in the room', async () => {
  const { coach, user, classId } = await createMemberWithClass('Noon flow', 5);
  await coach.api.classHosting.start({ classId });
  const push = new FakePushService();
  push.launchTapData = { screen: 'ClassDetail', params: { classId } };
  await renderApp({ user, services: { push } });
  await screen.findByText('Your coach for this class');
  await userEvent.press(screen.getByRole('button', { name: 'Join: Noon flow' }));
  await screen.findByText('From your coach');

  await coach.api.classHosting.end({ classId });
  await userEvent.press(await screen.findByRole('button', { name: 'Leave the room' }));

  expect(await screen.findByText('This class has ended.')).toBeOnTheScreen();
});
