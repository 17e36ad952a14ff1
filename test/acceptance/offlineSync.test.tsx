import { toLocalDate } from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeClock } from '../../dev/services/FakeClock';
import { readMemberRecords } from '../../functions/src/sync';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';
import { createFoodEntry, TEST_DATE } from '../support/sync/syncFixtures';

const clock = new FakeClock();

beforeEach(() => clock.setTime(new Date(`${TEST_DATE}T12:00:00`)));

function createMemberWithLunch() {
  const data = createFoodEntry({ date: toLocalDate(clock.now()) });
  return createOnboardedMember(sharedBackend, { records: [{ type: 'foodEntry', data }] });
}

test('an offline edit survives a restart and reaches a second device', async () => {
  const user = await createMemberWithLunch();
  const phone = await renderApp({ user, services: { clock } });
  fireEvent.press(await screen.findByText('Rice, cooked'));
  phone.setOnline(false);
  fireEvent.changeText(await screen.findByLabelText('Amount'), '200');
  fireEvent.press(screen.getByText('Save changes'));
  fireEvent.press(await screen.findByText('+250'));
  await screen.findByLabelText('Water: 250 ml of 2,450 ml');

  await phone.launch();
  expect(await screen.findByText('Lunch · 260 kcal')).toBeOnTheScreen();
  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();

  phone.setOnline(true);
  await waitFor(async () => {
    expect(await readMemberRecords(sharedBackend.firestore, user.uid, 'waterEntry')).toHaveLength(
      1,
    );
  });
  await renderApp({ user, services: { clock } });
  expect(await screen.findByText('Lunch · 260 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water: 250 ml of 2,450 ml')).toBeOnTheScreen();
});

test('a phone of a deleted account erases its data at the next sync', async () => {
  const user = await createMemberWithLunch();
  const phone = await renderApp({ user, services: { clock } });
  await screen.findByText('Rice, cooked');
  phone.setOnline(false);
  await sharedBackend.auth.deleteUser(user.uid);
  phone.setOnline(true);

  await screen.findByLabelText('E-mail address');
  const storedKeys = await phone.services.storage.getAllKeys();
  expect(storedKeys.filter((key) => key.includes(user.uid))).toEqual([]);
});
