import type { ApiClient } from '@/services/api/createApiClient';

import { InMemoryFileStorage } from '../../../dev/services/InMemoryFileStorage';
import { InMemoryKeyValueStorage } from '../../../dev/services/InMemoryKeyValueStorage';
import { eraseAccount, eraseDeletedAccounts } from './eraseAccount';

const STORED_KEYS = ['accounts/ana/manifest', 'accounts/ana/device/draft', 'accounts/ben/manifest'];

async function createServices(query: (input: { uid: string }) => Promise<boolean> = jest.fn()) {
  const fileStorage = new InMemoryFileStorage();
  for (const path of ['photos/ana/1.jpg', 'recipePhotos/ana/2.jpg', 'photos/ben/3.jpg']) {
    await fileStorage.writeText(path, 'photo');
  }
  return {
    api: { signIn: { isAccountDeleted: { query } } } as unknown as ApiClient,
    fileStorage,
    storage: new InMemoryKeyValueStorage(STORED_KEYS.map((key) => [key, '{}'])),
  };
}

test('erasing an account removes its values and files, and no others', async () => {
  const services = await createServices();
  await eraseAccount('ana', services);
  expect(await services.storage.getAllKeys()).toEqual(['accounts/ben/manifest']);
  expect([...services.fileStorage.files.keys()]).toEqual(['photos/ben/3.jpg']);
});

test('only an account that the server reports as deleted is erased', async () => {
  const services = await createServices(async ({ uid }) => uid === 'ana');
  await eraseDeletedAccounts(undefined, services);
  expect(await services.storage.getAllKeys()).toEqual(['accounts/ben/manifest']);
});

test('a server outage erases nothing', async () => {
  const services = await createServices(() => Promise.reject(new Error('service unavailable')));
  await expect(eraseDeletedAccounts(undefined, services)).rejects.toThrow('service unavailable');
  expect(await services.storage.getAllKeys()).toEqual(STORED_KEYS);
});
