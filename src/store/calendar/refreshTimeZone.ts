import type { TimeZone } from '@/services/clock/TimeZone';

import type { Account } from '../account/openAccount';

/** A refresh restarts the app, so it is postponed while storage cannot hold the current state. */
export async function refreshTimeZone(account: Account, timeZone: TimeZone): Promise<void> {
  if (timeZone.isStale() && (await account.flush())) await timeZone.refresh();
}
