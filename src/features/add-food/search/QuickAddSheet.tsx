import { zodResolver } from '@hookform/resolvers/zod';
import {
  createQuickAddServing,
  MAX_FOOD_NAME_LENGTH,
  QUICK_ADD_KCAL_LIMITS,
  type QuickAddFields,
  quickAddFieldsSchema,
  TYPED_MACRO_LIMITS,
} from '@sorrel/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet, SheetFooter } from '@/components';
import type { MealDraft } from '@/components/food';
import { useAfterSheetOpens } from '@/components/overlays/useAfterSheetOpens';

import { NutrientFields } from '../components/NutrientFields';

interface QuickAddFormProps {
  submitLabel: string;
  isDisabled: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (fields: QuickAddFields) => Promise<void>;
}

interface QuickAddSheetProps {
  isOpen: boolean;
  onClose: () => void;
  draft: MealDraft;
}

function QuickAddForm({
  submitLabel,
  isDisabled,
  onDirtyChange,
  onSubmit,
}: QuickAddFormProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { control, handleSubmit, setFocus, formState } = useForm<QuickAddFields>({
    resolver: zodResolver(quickAddFieldsSchema),
    defaultValues: { name: '' },
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  useAfterSheetOpens(() => setFocus('kcal'));

  return (
    <>
      <NutrientFields
        control={control}
        kcalLimits={QUICK_ADD_KCAL_LIMITS}
        macroLimits={TYPED_MACRO_LIMITS}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('quickAdd.name')}
        placeholder={t('quickAdd.namePlaceholder')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <SheetFooter>
        <Button label={submitLabel} isDisabled={isDisabled} onPress={handleSubmit(onSubmit)} />
      </SheetFooter>
    </>
  );
}

/** Logs calories without a food, together with whatever the draft holds. */
export function QuickAddSheet({ isOpen, onClose, draft }: QuickAddSheetProps): ReactElement {
  const { t } = useTranslation('addFood');
  const [isDirty, setIsDirty] = useState(false);
  const title = t('quickAdd.title');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} hasUnsavedChanges={isDirty}>
      <QuickAddForm
        submitLabel={t('draft.log', { count: draft.items.length + 1 })}
        isDisabled={draft.items.some(({ amount }) => amount === null)}
        onDirtyChange={setIsDirty}
        onSubmit={async (fields) => {
          await draft.log([createQuickAddServing(fields, title)]);
          onClose();
        }}
      />
    </Sheet>
  );
}
