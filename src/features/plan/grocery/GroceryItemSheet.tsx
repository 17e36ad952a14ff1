import { listItemRecipeTitles, type MealPlan } from '@sorrel/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, Text } from '@/components';

import { GroceryItemForm } from './GroceryItemForm';
import type { GroceryRecord } from './useGroceryList';

interface GroceryItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  plan: MealPlan;
  /** Absent for a new item. */
  record: GroceryRecord | undefined;
}

export function GroceryItemSheet({
  isOpen,
  onClose,
  plan,
  record,
}: GroceryItemSheetProps): ReactElement {
  const { t } = useTranslation('grocery');
  const [isDirty, setIsDirty] = useState(false);
  const recipeTitles = useMemo(
    () => (record ? listItemRecipeTitles(plan, record.id) : []),
    [plan, record],
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      title={t(record ? 'form.editTitle' : 'add')}
    >
      <GroceryItemForm
        weekStart={plan.date}
        record={record}
        onClose={onClose}
        onDirtyChange={setIsDirty}
      />
      {recipeTitles.length > 0 && (
        <Text variant="supporting">{t('form.usedIn', { titles: recipeTitles.join(', ') })}</Text>
      )}
    </Sheet>
  );
}
