import { fireEvent, screen } from '@testing-library/react-native';

import { scanBarcode } from '../support/camera';
import { fakeCamera } from '../support/jest/fakeCamera';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

const UNKNOWN_BARCODE = '4006381333931';

async function openScanner() {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await pressButton('Scan a barcode');
  return device;
}

afterEach(() => {
  fakeCamera.isAllowed = true;
});

test('an unknown barcode opens the custom food form, and the next scan finds it offline', async () => {
  const device = await openScanner();
  await scanBarcode(UNKNOWN_BARCODE);
  await screen.findByRole('button', { name: 'Save food' });
  expect(screen.getByDisplayValue(UNKNOWN_BARCODE)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Oat bar');
  fireEvent.changeText(screen.getByLabelText('Calories'), '180');
  await pressButton('Save food');
  await pressButton('Remove Oat bar');
  device.setOnline(false);
  await scanBarcode(UNKNOWN_BARCODE);
  await pressButton('Log 1 food');

  expect(await screen.findByLabelText('Calories: 180 of 1,651 kcal')).toBeOnTheScreen();
});

test('a lookup without a connection is not reported as a miss, and can be retried', async () => {
  const device = await openScanner();
  device.setOnline(false);
  await scanBarcode('042563008123');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save food' })).not.toBeOnTheScreen();

  device.setOnline(true);
  await pressButton('Try again');

  expect(await screen.findByText('Honey Almond Granola')).toBeOnTheScreen();
});

test('a barcode that stays in view adds its product once', async () => {
  await openScanner();
  await scanBarcode('042563008123');
  await pressButton('Scan another');
  await scanBarcode('0042563008123');
  await screen.findByRole('button', { name: 'Scan another' });

  expect(screen.getByRole('button', { name: 'Log 1 food' })).toBeOnTheScreen();
});

test('with the camera denied, typed digits find the product', async () => {
  fakeCamera.isAllowed = false;
  await openScanner();
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Barcode digits'), '0 42563 00812 3');
  await pressButton('Look up');

  expect(await screen.findByText('Honey Almond Granola')).toBeOnTheScreen();
});
