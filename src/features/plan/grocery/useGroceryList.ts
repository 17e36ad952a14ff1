import { generateGroceryList, type MealPlan } from '@sorrel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { type MemberRecord, useRecordActions, useRecordsOnDate } from '@/store';

export type GroceryRecord = MemberRecord<'groceryItem'>;

interface GroceryList {
  /** Without the dismissed items. */
  records: GroceryRecord[];
  isLoading: boolean;
  /** Brings the list up to date with the plan. Resolves to whether anything changed. */
  regenerateItems: () => Promise<boolean>;
}

export function useGroceryList(plan: MealPlan): GroceryList {
  const { t } = useTranslation('grocery');
  const showToast = useToast();
  const actions = useRecordActions();
  const { records: storedRecords, isLoading } = useRecordsOnDate('groceryItem', plan.date);
  const records = useMemo(
    () => storedRecords.filter(({ data }) => !data.isDismissed),
    [storedRecords],
  );

  async function regenerateItems(): Promise<boolean> {
    // `records` is empty while it loads, and generating from it would overwrite the ticks.
    const currentRecords = await actions.readRecords('groceryItem', {
      startDate: plan.date,
      endDate: plan.date,
    });
    const { entriesToSave, entriesToRemove } = generateGroceryList(plan, currentRecords);
    if (entriesToSave.length + entriesToRemove.length === 0) return false;
    const onUndo = await actions.writeRecords([
      ...entriesToSave.map((entry) => ({ type: 'groceryItem' as const, ...entry })),
      ...entriesToRemove.map((record) => ({ remove: record })),
    ]);
    if (currentRecords.length > 0) showToast({ message: t('updated'), onUndo });
    return true;
  }

  return { records, isLoading, regenerateItems };
}

/** Returns whether regenerating would change the list. */
export function useIsListOutdated(plan: MealPlan): boolean {
  const { records } = useRecordsOnDate('groceryItem', plan.date);
  return useMemo(() => {
    const { entriesToSave, entriesToRemove } = generateGroceryList(plan, records);
    return entriesToSave.length > 0 || entriesToRemove.some(({ data }) => !data.isDismissed);
  }, [plan, records]);
}
