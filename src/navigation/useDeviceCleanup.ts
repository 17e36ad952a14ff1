import { useEffect } from 'react';

import { cancelReminders } from '@/features/reminders/scheduleReminders';
import type { AuthSession } from '@/services/auth/AuthService';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { eraseDeletedAccounts } from '@/store/account/eraseAccount';

/**
 * Removes what a previous session left on the device. It follows the session rather than the
 * sign-out action, because Firebase can end one too, and repeats at each start and reconnect.
 */
export function useDeviceCleanup(session: AuthSession | null | undefined): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isSignedOut = session === null;
  const uid = session?.uid;

  useEffect(() => {
    if (!isSignedOut) return;
    const { push, crashReporter } = services;
    Promise.all([cancelReminders(services), push.unregister()]).catch(() =>
      crashReporter.log('cancelling notifications failed'),
    );
  }, [services, isSignedOut, isOnline]);

  useEffect(() => {
    if (!isOnline || !(isSignedOut || uid)) return;
    eraseDeletedAccounts(uid, services).catch(() =>
      services.crashReporter.log('erasing deleted accounts failed'),
    );
  }, [services, isSignedOut, uid, isOnline]);
}
