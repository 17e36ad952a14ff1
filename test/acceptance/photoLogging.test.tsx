import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { takeMealPhoto } from '../support/camera';
import { createOnboardedMember } from '../support/onboardedMember';
import { PHOTO_CONSENT_RECORD } from '../support/photoConsent';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';
import type { TestDevice } from '../support/TestDevice';

async function openReview() {
  const user = await createOnboardedMember(sharedBackend, { records: [PHOTO_CONSENT_RECORD] });
  const device = await renderApp({ user });
  await takeMealPhoto();
  await screen.findByText('Check your meal');
  return device;
}

function listPhotoFiles(device: TestDevice) {
  return [...device.services.fileStorage.files.keys()].filter((path) => path.startsWith('photos/'));
}

test('a photographed plate with an edited portion is logged under the chosen meal', async () => {
  await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await takeMealPhoto();
  expect(await screen.findByText(/to the sample analyzer on this computer/)).toBeOnTheScreen();
  await pressButton('Allow');
  expect(await screen.findByText('Sample result, not from your photo')).toBeOnTheScreen();
  expect(screen.getAllByText('Please check')).toHaveLength(1);

  await pressButton('Ginger beef strips, 120 g');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '240');
  await pressButton(/^Update/);
  await pressButton(/^Meal: /);
  fireEvent.press(await screen.findByRole('radio', { name: 'Dinner' }));
  await pressButton('Log 4 foods to dinner');

  expect(await screen.findByText('Dinner · 815 kcal')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Calories: 815 of 1,651 kcal')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Ginger beef strips, 240 g, 500 kcal' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Ready to check')).not.toBeOnTheScreen();
});

test('an unconfirmed review keeps its edits and adds nothing to the diary', async () => {
  const device = await openReview();
  await pressButton(/^Edit Ginger beef strips/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pepper steak');
  fireEvent.changeText(screen.getByLabelText('Calories'), '300');
  await pressButton('Save');
  await screen.findByText('Pepper steak');

  await device.launch();

  expect(await screen.findByLabelText('Calories: 0 of 1,651 kcal')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Ready to check'));
  expect(
    await screen.findByRole('button', { name: 'Edit Pepper steak, 300 kcal' }),
  ).toBeOnTheScreen();
});

test('the file of a photo is kept while an entry uses it and deleted with the last one', async () => {
  const device = await openReview();
  for (const name of [/^Edit .*Please check$/, /^Edit Broccoli/, /^Edit .*rice/i]) {
    await pressButton(name);
    await pressButton('Remove');
  }
  await pressButton(/^Log 1 food/);
  await screen.findByLabelText('Calories: 250 of 1,651 kcal');
  await device.launch();
  await pressButton('Ginger beef strips, 120 g, 250 kcal');
  expect(listPhotoFiles(device)).toHaveLength(1);

  await pressButton(/^Delete/);
  await screen.findByLabelText('Calories: 0 of 1,651 kcal');
  await device.launch();

  await waitFor(() => expect(listPhotoFiles(device)).toEqual([]));
});

test('the file of a discarded photo is deleted', async () => {
  const device = await openReview();
  expect(listPhotoFiles(device)).toHaveLength(1);

  await pressButton('Discard photo');
  await screen.findByText('Photo discarded');
  await device.launch();

  await waitFor(() => expect(listPhotoFiles(device)).toEqual([]));
});

test('foods in the draft are reviewed and logged with the photo', async () => {
  const user = await createOnboardedMember(sharedBackend, { records: [PHOTO_CONSENT_RECORD] });
  await renderApp({ user });
  await pressButton('Add to Lunch');
  fireEvent.changeText(await screen.findByLabelText('Search or type a meal'), 'lassi 135 kcal');
  await screen.findByLabelText('Log 1 food');
  fireEvent.press(screen.getByText('Photo'));
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await pressButton('Use photo');

  await pressButton('Log 5 foods to lunch');

  expect(await screen.findByText('Lunch · 700 kcal')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Log 1 food')).not.toBeOnTheScreen();
});

test('a replacement food takes the index of the replaced item', async () => {
  await openReview();
  await pressButton(/^Edit Broccoli/);
  await pressButton('Replace');
  fireEvent.changeText(await screen.findByLabelText('Search foods'), 'banana');
  fireEvent.press(await screen.findByLabelText(/^Banana, 1 /));
  await pressButton(/^Use /);

  await screen.findByLabelText(/^Edit Banana/);
  expect(screen.getAllByLabelText(/^Edit /)[2]).toHaveTextContent(/^Banana/);
});

test('Undo restores a removed item at its index', async () => {
  await openReview();
  await pressButton(/^Edit Ginger beef strips/);
  await pressButton('Remove');
  await screen.findByRole('button', { name: /^Log 3 foods/ });

  fireEvent.press(await screen.findByText('Undo'));

  await screen.findByRole('button', { name: /^Log 4 foods/ });
  expect(screen.getAllByLabelText(/^Edit /)[0]).toHaveTextContent(/^Ginger beef strips/);
});
