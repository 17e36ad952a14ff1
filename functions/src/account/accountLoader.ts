import DataLoader from 'dataloader';
import type { Auth, UserRecord } from 'firebase-admin/auth';

/** The limit of `Auth.getUsers`. */
const MAX_ACCOUNTS_PER_LOOKUP = 100;

/** Loads an account by its uid, or `undefined` when there is none. */
export type AccountLoader = DataLoader<string, UserRecord | undefined>;

/**
 * Firebase Auth limits the requests of a project, so concurrent callers share one lookup, and
 * lookups are at least `intervalMs` apart. Nothing is cached: a lookup starts after each of its
 * callers has asked, so it sees every earlier revocation, suspension and change of role.
 */
export function createAccountLoader(
  auth: Pick<Auth, 'getUsers'>,
  intervalMs: number,
): AccountLoader {
  let nextLookupAt = 0;

  function scheduleLookup(startLookup: () => void): void {
    const now = performance.now();
    const delayMs = Math.max(0, nextLookupAt - now);
    nextLookupAt = now + delayMs + intervalMs;
    setTimeout(startLookup, delayMs);
  }

  async function readAccounts(uids: readonly string[]): Promise<(UserRecord | undefined)[]> {
    const { users } = await auth.getUsers([...new Set(uids)].map((uid) => ({ uid })));
    return uids.map((uid) => users.find((user) => user.uid === uid));
  }

  return new DataLoader(readAccounts, {
    cache: false,
    maxBatchSize: MAX_ACCOUNTS_PER_LOOKUP,
    batchScheduleFn: scheduleLookup,
  });
}
