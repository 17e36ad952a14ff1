import {
  createCustomFood,
  type CustomFoodFields,
  type Food,
  toCustomFoodFields,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as createUuid } from 'uuid';

import { playImpactHaptic, Sheet, useToast } from '@/components';
import { useRecordActions } from '@/store';

import { CustomFoodForm } from './CustomFoodForm';

interface CustomFoodSheetProps {
  isOpen: boolean;
  /** Also called before `onSaved`. */
  onClose: () => void;
  /** The food to edit. Without it, the sheet creates one from `initialValues`. */
  food?: Food;
  initialValues?: Partial<CustomFoodFields>;
  /** Replaces the line below the title. */
  subtitle?: string;
  onSaved?: (food: Food) => void;
}

export function CustomFoodSheet({
  isOpen,
  onClose,
  food,
  initialValues,
  subtitle,
  onSaved,
}: CustomFoodSheetProps): ReactElement {
  const { t } = useTranslation('addFood');
  const actions = useRecordActions();
  const showToast = useToast();
  const [isDirty, setIsDirty] = useState(false);

  async function saveFood(fields: CustomFoodFields): Promise<void> {
    const savedFood = createCustomFood(food?.id ?? createUuid(), fields);
    await actions.saveRecord('customFood', savedFood, savedFood.id);
    playImpactHaptic();
    onClose();
    onSaved?.(savedFood);
  }

  async function deleteFood({ id, name }: Food): Promise<void> {
    onClose();
    const onUndo = await actions.deleteRecord({ type: 'customFood', id });
    showToast({ message: t('custom.deleted', { name }), onUndo });
  }

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      title={t(food ? 'custom.editTitle' : 'custom.create')}
      subtitle={subtitle ?? (food && t('custom.editHint'))}
    >
      <CustomFoodForm
        initialValues={food ? toCustomFoodFields(food) : initialValues}
        onDirtyChange={setIsDirty}
        onSave={saveFood}
        onDelete={food && (() => deleteFood(food))}
      />
    </Sheet>
  );
}
