import type { AppServices } from '@/services/AppServices';

import type { Account } from './openAccount';

/** A cleanup that needs the network must not keep a member signed in. */
const CLEANUP_TIMEOUT_MS = 5000;

/**
 * Runs the cleanups while the token is still valid, erases the account's data and ends the session.
 * Erasing comes before signing out, so that an interruption leaves no data without its owner.
 */
export async function signOutAccount(
  account: Account,
  { auth, crashReporter }: Pick<AppServices, 'auth' | 'crashReporter'>,
): Promise<void> {
  const cleanups = [...account.signOutCleanups].map(async (runCleanup) => runCleanup());
  account.signOutCleanups.clear();
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, CLEANUP_TIMEOUT_MS);
    void Promise.allSettled(cleanups).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  await account.erase().catch((error: unknown) => crashReporter.recordError(error));
  await auth.signOut();
}
