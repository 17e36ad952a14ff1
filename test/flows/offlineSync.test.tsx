import { getRecordKey, PROFILE_RECORD_ID, toLocalDate } from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { FakeClock } from '../../dev/services/FakeClock';
import { readMemberRecords } from '../../functions/src/sync';
import { getRecordCollection } from '../../functions/src/sync/recordDocuments';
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

test('a storage that cannot be read at start-up is explained and can be retried', async () => {
  const phone = await renderApp({ user: await createMemberWithLunch(), services: { clock } });
  await screen.findByText('Rice, cooked');
  const getItem = jest
    .spyOn(phone.services.storage, 'getItem')
    .mockRejectedValue(new Error('disk I/O error'));
  await phone.launch();
  await screen.findByText('This phone couldn’t open your diary');
  getItem.mockRestore();
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Lunch · 130 kcal')).toBeOnTheScreen();
});

test('a profile that only a later release can read asks for an update', async () => {
  const user = await createMemberWithLunch();
  const profileKey = getRecordKey({ type: 'profile', id: PROFILE_RECORD_ID });
  await getRecordCollection(sharedBackend.firestore, user.uid)
    .doc(profileKey)
    .update({ dataJson: '{"goal":"recompose"}' });
  await renderApp({ user, services: { clock } });

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
});

describe('a session that ends elsewhere', () => {
  /** Returns an offline phone with a photo, a pending notification and 250 ml of unsynced water. */
  async function preparePhone() {
    const user = await createMemberWithLunch();
    const phone = await renderApp({ user, services: { clock } });
    const { fileStorage, push } = phone.services;
    await screen.findByText('Rice, cooked');
    phone.setOnline(false);
    fireEvent.press(await screen.findByText('+250'));
    await screen.findByLabelText('Water: 250 ml of 2,450 ml');
    const trigger = { type: 'once', timestamp: clock.now() } as const;
    await push.send({ id: 'test:1', title: '', body: '', data: {}, trigger });
    const filePath = `testFiles/${user.uid}/1.jpg`;
    await fileStorage.writeText(filePath, 'photo');
    return { user, phone, filePath };
  }

  test('by deletion leaves no value, file or notification at the next start', async () => {
    const { user, phone, filePath } = await preparePhone();
    const { fileStorage, network, push, storage } = phone.services;
    await phone.close();
    await sharedBackend.auth.deleteUser(user.uid);
    network.setOnline(true);
    await phone.launch();

    await screen.findByLabelText('E-mail address');
    await waitFor(() => expect([...storage.values.keys()].join()).not.toContain(user.uid));
    expect(await fileStorage.exists(filePath)).toBe(false);
    expect(push).toMatchObject({ pendingNotifications: [], isRegistered: false });
  });

  test('by revocation loses no unsynced record or file', async () => {
    const { user, phone, filePath } = await preparePhone();
    // Firebase compares revocation times in whole seconds.
    await setTimeout(1100);
    await sharedBackend.auth.revokeRefreshTokens(user.uid);
    phone.setOnline(true);
    await screen.findByLabelText('E-mail address');
    await phone.launch(user.email);

    expect(await screen.findByLabelText('Water: 250 ml of 2,450 ml')).toBeOnTheScreen();
    expect(await phone.services.fileStorage.exists(filePath)).toBe(true);
  });
});
