import type { AppServices } from '@/services/AppServices';

import { AccountStorage, listStoredAccountIds } from '../persistence/AccountStorage';

/** Removes an account's stored values and its files, which are in `<directory>/<accountId>/`. */
export async function eraseAccount(
  accountId: string,
  { fileStorage, storage }: Pick<AppServices, 'fileStorage' | 'storage'>,
): Promise<void> {
  // Files are first, because only the stored values identify an interrupted erase.
  for (const directory of await fileStorage.list('')) {
    await fileStorage.remove(`${directory}/${accountId}`);
  }
  await new AccountStorage(storage, accountId).erase();
}

/**
 * Firebase ends a session alike for a password reset, after which the member expects their photos
 * and unsynced records, and for a deleted account. Only the server can distinguish the two.
 */
export async function eraseDeletedAccounts(
  signedInAccountId: string | undefined,
  services: Pick<AppServices, 'api' | 'fileStorage' | 'storage'>,
): Promise<void> {
  for (const uid of await listStoredAccountIds(services.storage)) {
    if (uid === signedInAccountId) continue;
    const isDeleted = await services.api.signIn.isAccountDeleted.query({ uid });
    if (isDeleted) await eraseAccount(uid, services);
  }
}
