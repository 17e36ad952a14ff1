import { toLocalDate } from '@sorrel/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

async function saveManualSteps(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Type your steps'), text);
  await pressButton('Save steps');
}

async function denyStepPermission() {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend) });
  device.services.deviceSteps.promptResult = 'denied';
  await pressButton('0 of 8,000 steps. Add steps');
  await pressButton('Connect Apple Health');
  await screen.findByText('Sorrel can’t read Apple Health');
  return device;
}

test('acceptance check 6: after a denial, 5,000 typed steps appear in the Progress chart', async () => {
  await denyStepPermission();
  await saveManualSteps('5,000');
  await screen.findByRole('button', { name: '5,000 of 8,000 steps. Reconnect' });
  fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));

  const chart = await screen.findByLabelText('Step chart. 5,000 steps on one day.');
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(await screen.findByText(/: 5,000 steps$/)).toBeOnTheScreen();
});

test('lets a typed count be corrected downwards', async () => {
  await denyStepPermission();
  await saveManualSteps('50000');
  await pressButton(/^50,000 of 8,000 steps/);
  await saveManualSteps('5000');

  expect(await screen.findByRole('button', { name: /^5,000 of 8,000 steps/ })).toBeOnTheScreen();
});

test('reads steps after Reconnect, and again when the app is opened', async () => {
  const device = await denyStepPermission();
  const { deviceSteps, clock } = device.services;
  const date = toLocalDate(clock.now());
  Object.assign(deviceSteps, { promptResult: 'granted', days: [{ date, steps: 3000 }] });
  await pressButton('Reconnect');
  await screen.findByText('3,000');

  deviceSteps.days = [{ date, steps: 4500 }];
  await device.launch();
  expect(await screen.findByRole('button', { name: '4,500 of 8,000 steps' })).toBeOnTheScreen();
});
