import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFailure, useToast } from '@/components';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { getApiFailure, useAccountId } from '@/store';

import { useMirrorEntitlementMutation } from '../coachingApi';

/**
 * Returns a function that sends entitlements to the server and resolves to the number accepted.
 * A store also lists ended purchases, so a refusal is skipped; any other failure rejects.
 */
export function useMirrorEntitlements(): (signedEntitlements: string[]) => Promise<number> {
  const [mirrorEntitlement] = useMirrorEntitlementMutation();
  return useCallback(
    async (signedEntitlements) => {
      let acceptedCount = 0;
      for (const signedEntitlement of signedEntitlements) {
        const { error } = await mirrorEntitlement({ signedEntitlement });
        if (!error) acceptedCount += 1;
        else if (getApiFailure(error).kind !== 'final') throw error;
      }
      return acceptedCount;
    },
    [mirrorEntitlement],
  );
}

/** Mirrors renewals, cancellations and interrupted purchases at launch, foreground and reconnect. */
export function useEntitlementSync(): void {
  const { billing, crashReporter } = useServices();
  const memberId = useAccountId();
  const isOnline = useIsOnline();
  const mirrorEntitlements = useMirrorEntitlements();
  const [sentEntitlements] = useState(() => new Set<string>());

  useEffect(() => {
    if (!isOnline) return;
    async function syncEntitlements(): Promise<void> {
      try {
        const unsent = (await billing.entitlement(memberId)).filter(
          (item) => !sentEntitlements.has(item),
        );
        await mirrorEntitlements(unsent);
        unsent.forEach((item) => sentEntitlements.add(item));
      } catch (error) {
        crashReporter.log(`entitlement sync failed as "${getApiFailure(error).kind}"`);
      }
    }
    void syncEntitlements();
    return subscribeToForeground(() => void syncEntitlements());
  }, [billing, crashReporter, isOnline, memberId, mirrorEntitlements, sentEntitlements]);
}

/** Returns a function that restores purchases, says how it went and resolves to whether any exist. */
export function useRestorePurchases(): () => Promise<boolean> {
  const { t } = useTranslation('coaching');
  const { billing } = useServices();
  const memberId = useAccountId();
  const mirrorEntitlements = useMirrorEntitlements();
  const showToast = useToast();
  return async () => {
    try {
      const isRestored = (await mirrorEntitlements(await billing.restore(memberId))) > 0;
      showToast({ message: t(isRestored ? 'purchase.restored' : 'purchase.nothingToRestore') });
      return isRestored;
    } catch (error) {
      showToast({ message: formatFailure(error) });
      return false;
    }
  };
}
