import { cancelReminders, scheduleReminders } from '@/features/reminders/scheduleReminders';
import { pullSteps } from '@/features/steps/pullSteps';
import type { AppServices } from '@/services/AppServices';
import type { AuthService, AuthSession } from '@/services/auth/AuthService';
import { acquireAccount } from '@/store/account/acquireAccount';

async function readSession(auth: AuthService): Promise<AuthSession | null> {
  let unsubscribe: (() => void) | undefined;
  const session = await new Promise<AuthSession | null>((resolve) => {
    unsubscribe = auth.subscribe(resolve);
  });
  unsubscribe?.();
  return session;
}

/** The hourly background task. It needs no UI, and shares the account with a running app. */
export async function refreshInBackground(services: AppServices): Promise<void> {
  const session = await readSession(services.auth);
  if (!session) return cancelReminders(services);
  const lease = acquireAccount(session.uid, services);
  try {
    const account = await lease.account;
    await pullSteps(account, services);
    // Syncing first lets a meal that was logged on another phone skip its reminder here.
    await account.scheduler.sync();
    // The sync can end the session, and no mounted component would cancel the reminders then.
    const isSignedIn = (await readSession(services.auth))?.uid === session.uid;
    if (!isSignedIn) return await cancelReminders(services);
    await scheduleReminders(account, services, { isBackground: true });
  } finally {
    await lease.release();
  }
}
