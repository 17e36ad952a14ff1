import type { PushToken } from '@sorrel/domain';
import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/services/network/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { useSignOutCleanup } from '@/store';

/**
 * Tells the server where to push for this account, once for each start of the app. A token needs
 * no permission, so pushes appear as soon as the member allows notifications anywhere.
 */
export function usePushRegistration(): void {
  const { api, push, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const registeredToken = useRef<PushToken>(null);

  useEffect(() => {
    if (!isOnline || registeredToken.current) return;
    async function registerDevice(): Promise<void> {
      const pushToken = await push.register();
      await api.notices.registerDevice.mutate(pushToken);
      registeredToken.current = pushToken;
    }
    registerDevice().catch(() => crashReporter.log('push registration failed'));
  }, [api, push, crashReporter, isOnline]);

  useSignOutCleanup(async () => {
    const pushToken = registeredToken.current;
    if (pushToken) await api.notices.unregisterDevice.mutate(pushToken);
  });
}
