import { type Account, type AccountServices, openAccount } from './openAccount';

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

const sharedAccounts = new WeakMap<AccountServices, SharedAccount>();

/**
 * Opens the account, or shares the open instance: the app and the background task can overlap,
 * and two instances would overwrite each other's storage. The last release closes it.
 */
export function acquireAccount(accountId: string, services: AccountServices): AccountLease {
  const previous = sharedAccounts.get(services);
  const shared: SharedAccount =
    previous?.accountId === accountId && previous.holderCount > 0
      ? previous
      : {
          accountId,
          holderCount: 0,
          account: Promise.resolve(previous?.closing).then(() => openAccount(accountId, services)),
        };
  shared.holderCount += 1;
  sharedAccounts.set(services, shared);

  async function release(): Promise<void> {
    shared.holderCount -= 1;
    if (shared.holderCount > 0) return;
    // The holders of `account` have already been told if it failed to open.
    shared.closing = shared.account.then((account) => account.close()).catch(() => undefined);
    await shared.closing;
  }

  return { account: shared.account, release };
}
