import { assignedMealPlanSchema, type LocalDate } from '@sorrel/domain';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useServices } from '@/services/ServicesContext';
import { callProcedure, defineDeviceState, serverApi, useDeviceState } from '@/store';

import { MAX_DEVICE_STATE_LENGTH } from '../deviceState/deviceState';

const cachedPlansSchema = z.array(assignedMealPlanSchema.extend({ expiresAt: z.number() }));
type AssignedPlans = z.infer<typeof cachedPlansSchema>;

const { useListAssignedPlansQuery } = serverApi
  .enhanceEndpoints({ addTagTypes: ['AssignedPlans'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listAssignedPlans: build.query({
        ...callProcedure((api) => api.assignedPlans.list.query),
        providesTags: ['AssignedPlans'],
      }),
    }),
  });

/** One plan always fits the cache; those of several coaches may not. */
function limitToCacheSize(plans: AssignedPlans): AssignedPlans {
  return JSON.stringify(plans).length <= MAX_DEVICE_STATE_LENGTH ? plans : plans.slice(0, 1);
}

/** The week's plans from the member's coaches, newest first. The last response serves offline. */
export function useAssignedPlans(weekStart: LocalDate): {
  plans: AssignedPlans;
  isLoading: boolean;
  refetch: () => unknown;
} {
  const { clock } = useServices();
  const { currentData, refetch } = useListAssignedPlansQuery({ weekStart });
  const cacheState = useMemo(
    () => defineDeviceState(`assignedPlans:${weekStart}`, cachedPlansSchema, []),
    [weekStart],
  );
  const [cachedPlans, setCachedPlans, isCacheLoaded] = useDeviceState(cacheState);
  const hasCachedPlans = cachedPlans.length > 0;

  useEffect(() => {
    if (currentData && (currentData.length > 0 || hasCachedPlans)) {
      setCachedPlans(limitToCacheSize(currentData));
    }
  }, [currentData, hasCachedPlans, setCachedPlans]);

  const plans = useMemo(
    () => (currentData ?? cachedPlans).filter(({ expiresAt }) => expiresAt > clock.now()),
    [currentData, cachedPlans, clock],
  );
  return { plans, isLoading: !isCacheLoaded, refetch };
}
