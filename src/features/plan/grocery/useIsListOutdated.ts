import { generateGroceryList, type MealPlan } from '@sorrel/domain';
import { useMemo } from 'react';
import { z } from 'zod';

import { defineDeviceState, useDeviceState } from '@/store';

import type { GroceryRecord } from './useGroceryList';

const MAX_DELETED_ID_COUNT = 300;

/** Distinguishes an item that the member deleted from one that the plan has gained. */
const deletedItemIds = defineDeviceState('deletedGroceryItemIds', z.array(z.string()), []);

export function useMarkItemDeleted(): (id: string) => void {
  const [, setIds] = useDeviceState(deletedItemIds);
  return (id) => setIds((ids) => [...ids, id].slice(-MAX_DELETED_ID_COUNT));
}

/** Returns whether regenerating would do more than restore deleted items. */
export function useIsListOutdated(plan: MealPlan, records: readonly GroceryRecord[]): boolean {
  const [deletedIds, , isLoaded] = useDeviceState(deletedItemIds);
  return useMemo(() => {
    const { entriesToSave, entriesToRemove } = generateGroceryList(plan, records);
    const isDeleted = (id: string): boolean =>
      deletedIds.includes(id) && records.every((record) => record.id !== id);
    return (
      isLoaded && (entriesToRemove.length > 0 || entriesToSave.some(({ id }) => !isDeleted(id)))
    );
  }, [plan, records, deletedIds, isLoaded]);
}
