import { useEffect } from 'react';

import { useIsOnline } from '@/services/network/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { getApiFailure } from '@/store';
import { useAccount } from '@/store/account/AccountContext';
import { readDeviceState, updateDeviceState } from '@/store/deviceState/deviceState';

import { applyServerRemovals, chatCache, removeOutdatedChats } from '../chatCache';

/**
 * Erases what the server has deleted from the cached chats, at launch and on reconnecting. A deleted
 * account's chat is no longer listed, so no poll would ever report it.
 */
export function useChatCacheCleanup(): void {
  const { api, clock, crashReporter } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    async function cleanUpChats(): Promise<void> {
      const threadIds = (await readDeviceState(account, chatCache)).map(({ thread }) => thread.id);
      if (threadIds.length === 0) return;
      const threads = await api.chat.getThreads.query({ threadIds });
      await updateDeviceState(account, chatCache, (chats) =>
        applyServerRemovals(removeOutdatedChats(chats, clock.now()), threadIds, threads),
      );
    }
    cleanUpChats().catch((error: unknown) =>
      crashReporter.log(`chat cache cleanup failed as "${getApiFailure(error).kind}"`),
    );
  }, [account, api, clock, crashReporter, isOnline]);
}
