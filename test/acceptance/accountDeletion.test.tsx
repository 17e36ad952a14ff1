import { toLocalDate } from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createProfileRecords,
  createSampleProfile,
  saveMemberRecords,
} from '../../dev/seed/sampleMember';
import { FakePushService } from '../../dev/services/FakePushService';
import { getRecordCollection } from '../../functions/src/sync/recordDocuments';
import { createTestEmail, requestIdToken, TEST_PASSWORD } from '../support/authEmulator';
import type { TestUser } from '../support/backend';
import { createPublishableRecipe, publishTestRecipe } from '../support/community';
import { createEggEntry } from '../support/dataExport';
import { waitForMailedCode } from '../support/inbox';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';
import type { TestDevice } from '../support/TestDevice';

async function enterMailedCode(email: string, mailIndex: number) {
  const code = await waitForMailedCode(email, mailIndex);
  await fillField('Six-digit code', code);
}

/** Opens the app of a member with a logged food, a scheduled reminder and a meal photo. */
async function openApp() {
  const user = await createOnboardedMember(sharedBackend, {
    records: [
      { type: 'foodEntry', data: createEggEntry({ date: toLocalDate(Date.now()) }) },
      { type: 'reminder', id: 'water', data: { topic: 'water', times: ['10:00'], enabled: true } },
    ],
  });
  const push = Object.assign(new FakePushService(), { permission: 'granted' });
  const device = await renderApp({ user, services: { push } });
  await waitFor(() => expect(push.pendingNotifications).not.toEqual([]));
  await device.services.fileStorage.writeText(`photos/${user.uid}/lunch.jpg`, 'photo');
  return { user, device };
}

async function expectDeviceCleared({ services }: TestDevice, { uid }: TestUser) {
  await waitFor(() => {
    const names = [...services.storage.values.keys(), ...services.fileStorage.files.keys()];
    expect(names.filter((name) => name.includes(uid))).toEqual([]);
    expect(services.push.pendingNotifications).toEqual([]);
  });
}

async function listFeedIds({ api }: TestUser) {
  return (await api.community.listFeed({ sort: 'newest' })).items.map(({ id }) => id);
}

async function countServerRecords({ uid }: TestUser) {
  return (await getRecordCollection(sharedBackend.firestore, uid).get()).size;
}

async function readSharedFile({ services }: TestDevice) {
  await screen.findByText('Your file is ready');
  await waitFor(() => expect(services.fileSharing.sharedFiles).toHaveLength(1));
  const uri = services.fileSharing.sharedFiles[0]?.uri ?? '';
  return services.fileStorage.readText(uri.replace('memory://', ''));
}

test('acceptance check 12: after deletion, sign-in fails and public recipes are gone', async () => {
  const { user, device } = await openApp();
  const recipeId = await publishTestRecipe(user, createPublishableRecipe({ title: 'Pear stew' }));
  const reader = await sharedBackend.createTestUser();
  expect(await listFeedIds(reader)).toContain(recipeId);

  await pressButton('Settings');
  await pressButton('Delete account');
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Password'), TEST_PASSWORD);
  await pressButton('Continue');
  await pressButton('Delete my account');

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), user.email);
  await pressButton('Use a password instead');
  fireEvent.changeText(await screen.findByLabelText('Password'), TEST_PASSWORD);
  await pressButton('Sign in');
  expect(await screen.findByText(/We could not sign you in/)).toBeOnTheScreen();
  expect(await listFeedIds(reader)).not.toContain(recipeId);
  await expectDeviceCleared(device, user);
  await waitFor(async () => expect(await countServerRecords(user)).toBe(0));
});

test.each([
  ['reconnects', false],
  ['restarts', true],
])('a second phone clears itself and uploads nothing when it %s', async (_event, isRestarted) => {
  const { user, device } = await openApp();
  device.setOnline(false);
  await pressButton(/250 ml/);
  await user.api.account.delete();
  await waitFor(async () => expect(await countServerRecords(user)).toBe(0));
  if (isRestarted) await device.close();
  device.setOnline(true);
  if (isRestarted) await device.launch();

  await screen.findByLabelText('E-mail address');
  await expectDeviceCleared(device, user);
  expect(await countServerRecords(user)).toBe(0);
});

test('offers the full export before deletion', async () => {
  const { user, device } = await openApp();
  await pressButton('Settings');
  await pressButton('Delete account');
  await pressButton(/^Export your data first/);
  await pressButton('Export');

  expect(JSON.parse((await readSharedFile(device)) ?? '')).toMatchObject({
    account: { email: user.email },
    records: expect.arrayContaining([expect.objectContaining({ type: 'foodEntry' })]) as unknown,
  });
});

test('exports the diary while offline', async () => {
  const { device } = await openApp();
  device.setOnline(false);
  await pressButton('Settings');
  await pressButton(/^Export your data/);
  await pressButton('Export');

  expect(await readSharedFile(device)).toContain('Breakfast,Eggs,,120,g,120,,184,');
});

test('deletes an account that has no profile yet, confirmed by a code', async () => {
  const user = await sharedBackend.createTestUser();
  await renderApp({ user });
  await screen.findByLabelText('Name');
  await pressButton('Back');
  await pressButton('Delete account');
  await screen.findByText('What happens');
  await pressButton('Continue');
  await pressButton('Send me a code instead');
  await enterMailedCode(user.email, 0);
  await pressButton('Delete my account');

  await screen.findByLabelText('E-mail address');
  await expect(user.api.accountStatus.get()).rejects.toMatchObject({ reason: 'account_deleted' });
});

test('sets the first password of a member who has only used codes', async () => {
  const email = createTestEmail();
  const { uid } = await sharedBackend.auth.createUser({ email, emailVerified: true });
  const today = toLocalDate(Date.now());
  await saveMemberRecords(
    sharedBackend,
    uid,
    createProfileRecords(createSampleProfile(today), today),
  );
  await renderApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send me a code');
  await enterMailedCode(email, 0);

  await pressButton('Settings');
  await pressButton(/^Password/);
  await pressButton('Send me a code instead');
  await enterMailedCode(email, 1);
  fireEvent.changeText(await screen.findByLabelText('New password'), 'a new password');
  await pressButton('Save password');

  expect(await screen.findByText('Your password is saved')).toBeOnTheScreen();
  await expect(requestIdToken({ email, password: 'a new password' })).resolves.toBeDefined();
});
