import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import type { StepSource } from '@/services/steps/StepSource';
import { useDeviceState } from '@/store';
import { useAccount } from '@/store/account/AccountContext';

import { connectStepSource, disconnectStepSource } from '../pullSteps';
import { listStepSources, type StepConnection, stepConnectionsState } from '../stepConnections';

export interface StepSourceItem {
  source: StepSource;
  status: StepConnection['status'];
  connect: () => Promise<void>;
  disconnect: () => Promise<void>;
}

/** Returns the sources that are in use or on offer. */
export function useStepSources(): { items: StepSourceItem[]; isLoading: boolean } {
  const { t } = useTranslation('steps');
  const account = useAccount();
  const services = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [connections] = useDeviceState(stepConnectionsState);
  const [availability, setAvailability] = useState<Record<string, boolean>>({});
  const sources = listStepSources(services);

  // Each source answers separately, so that a slow server does not hide the phone's own source.
  useEffect(() => {
    for (const source of listStepSources(services)) {
      void source
        .isAvailable()
        .catch(() => false)
        .then((isAvailable) =>
          setAvailability((known) => ({ ...known, [source.id]: isAvailable })),
        );
    }
  }, [services, isOnline]);

  function createItem(source: StepSource): StepSourceItem {
    const showUnreachable = (): void =>
      showToast({ message: t('issues.unreachable', { source: t(`sources.names.${source.id}`) }) });
    return {
      source,
      status: connections[source.id]?.status ?? 'disconnected',
      connect: () =>
        connectStepSource(account, source, services.clock.now()).then((access) => {
          if (access === 'account_not_linked') showToast({ message: t('issues.notLinked') });
        }, showUnreachable),
      disconnect: () => disconnectStepSource(account, source).catch(showUnreachable),
    };
  }

  return {
    items: sources
      .map(createItem)
      .filter(({ source, status }) => availability[source.id] || status !== 'disconnected'),
    isLoading: sources.some(({ id }) => !(id in availability)),
  };
}
