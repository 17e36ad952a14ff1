import { useCallback, useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useAccount } from './AccountContext';
import { signOutAccount } from './signOutAccount';

export function useAccountId(): string {
  return useAccount().accountId;
}

/** Returns a function that erases the account's local data, synced or not, and signs out. */
export function useSignOut(): () => Promise<void> {
  const account = useAccount();
  const services = useServices();
  return useCallback(() => signOutAccount(account, services), [account, services]);
}

/** Runs `cleanup` before the sign-out action, for work that needs the ID token. */
export function useSignOutCleanup(cleanup: () => Promise<void> | void): void {
  const { signOutCleanups } = useAccount();
  const runLatestCleanup = useEffectEvent(cleanup);
  useEffect(() => {
    const runCleanup = (): Promise<void> | void => runLatestCleanup();
    signOutCleanups.add(runCleanup);
    return () => void signOutCleanups.delete(runCleanup);
  }, [signOutCleanups]);
}
