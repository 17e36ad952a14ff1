import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@/services/ServicesContext';

import { AccountContext } from './AccountContext';
import { acquireAccount } from './acquireAccount';
import type { Account } from './openAccount';
import { startAccount } from './startAccount';

interface AccountProviderProps {
  accountId: string;
  /** Rendered while the account's data is read from storage. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Provides the store of a signed-in account. An unreadable storage reaches the error boundary. */
export function AccountProvider({
  accountId,
  fallback = null,
  children,
}: AccountProviderProps): ReactNode {
  const services = useServices();
  const [account, setAccount] = useState<Account>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    let isCancelled = false;
    let stopAccount: (() => void) | undefined;
    const lease = acquireAccount(accountId, services);
    lease.account.then(
      (openedAccount) => {
        if (!isCancelled) {
          stopAccount = startAccount(openedAccount, services);
          setAccount(openedAccount);
        }
      },
      (error: unknown) => setFailure({ error }),
    );
    return () => {
      isCancelled = true;
      stopAccount?.();
      void lease.release();
    };
  }, [accountId, services]);

  if (failure) throw failure.error;
  if (account?.accountId !== accountId) return fallback;
  return (
    <AccountContext value={account}>
      <Provider store={account.store}>{children}</Provider>
    </AccountContext>
  );
}
