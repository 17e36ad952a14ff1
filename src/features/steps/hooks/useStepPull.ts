import { useCallback } from 'react';

import { useHourlyRefresh } from '@/services/clock/useHourlyRefresh';
import { useServices } from '@/services/ServicesContext';
import { useAccount } from '@/store/account/AccountContext';

import { pullSteps } from '../pullSteps';

/** Pulls steps when the app opens and every hour while it stays open. */
export function useStepPull(): void {
  const account = useAccount();
  const services = useServices();
  useHourlyRefresh(useCallback(() => pullSteps(account, services), [account, services]));
}
