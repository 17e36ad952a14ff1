import type { AppServices } from '@/services/AppServices';

import { type Account, openAccount } from './openAccount';

interface SharedAccount {
  accountId: string;
  account: Promise<Account>;
  holderCount: number;
  closing?: Promise<void>;
}

interface AccountLease {
  account: Promise<Account>;
  release: () => Promise<void>;
}

const sharedAccounts = new WeakMap<AppServices, SharedAccount>();

function closeSharedAccount(shared: SharedAccount): Promise<void> {
  // The holders of `account` have already been told if it failed to open.
  shared.closing ??= shared.account.then((account) => account.close()).catch(() => undefined);
  return shared.closing;
}

/**
 * Opens the account, or shares the open instance: the app and the background task can overlap,
 * and two instances would overwrite each other's storage. The last release closes it. So does the
 * end of its session, after which a sync would carry the next account's token.
 */
export function acquireAccount(accountId: string, services: AppServices): AccountLease {
  const previous = sharedAccounts.get(services);
  const shared: SharedAccount =
    previous?.accountId === accountId && !previous.closing
      ? previous
      : {
          accountId,
          holderCount: 0,
          account: Promise.resolve(previous?.closing).then(() => openAccount(accountId, services)),
        };
  shared.holderCount += 1;
  sharedAccounts.set(services, shared);

  const unsubscribe = services.auth.subscribe((session) => {
    if (session?.uid !== accountId) void closeSharedAccount(shared);
  });

  async function release(): Promise<void> {
    unsubscribe();
    shared.holderCount -= 1;
    if (shared.holderCount === 0) await closeSharedAccount(shared);
  }

  return { account: shared.account, release };
}
