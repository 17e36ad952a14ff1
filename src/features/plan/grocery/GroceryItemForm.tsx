import { zodResolver } from '@hookform/resolvers/zod';
import {
  AISLES,
  createAisleLookup,
  dismissGroceryItem,
  GROCERY_UNITS,
  type GroceryItem,
  groceryItemSchema,
  isManualGroceryItem,
  type LocalDate,
  MAX_FOOD_NAME_LENGTH,
  MAX_GROCERY_QUANTITY,
  setGroceryItemChecked,
  shoppingAmountSchema,
} from '@sorrel/domain';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import {
  Button,
  FormNumberField,
  FormTextField,
  Row,
  SelectField,
  SheetFooter,
  Text,
  useAnnouncement,
  useToast,
} from '@/components';
import { useAfterSheetOpens } from '@/components/overlays/useAfterSheetOpens';
import { formatShoppingUnit, useUnitSystem } from '@/components/recipes';
import { type Undo, useRecordActions } from '@/store';
import { useStarterRecipes } from '@/store/catalog';

import { getDisplayAmount } from './formatGroceries';
import type { GroceryRecord } from './useGroceryList';

const QUANTITY_LIMITS = { min: 0.01, max: MAX_GROCERY_QUANTITY };

const itemFormSchema = groceryItemSchema.pick({ name: true, aisle: true }).extend({
  quantity: shoppingAmountSchema.shape.quantity.nullable(),
  unit: shoppingAmountSchema.shape.unit,
});

interface GroceryItemFormProps {
  weekStart: LocalDate;
  /** Absent for a new item. */
  record: GroceryRecord | undefined;
  onClose: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

export function GroceryItemForm({
  weekStart,
  record,
  onClose,
  onDirtyChange,
}: GroceryItemFormProps): ReactElement {
  const { t } = useTranslation(['grocery', 'common']);
  const actions = useRecordActions();
  const showToast = useToast();
  const item: GroceryItem = record?.data ?? {
    date: weekStart,
    name: '',
    aisle: 'other',
    isChecked: false,
  };
  const shownAmount = getDisplayAmount(item, useUnitSystem());
  const { control, handleSubmit, formState, getFieldState, reset, setFocus, setValue } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      name: item.name,
      aisle: item.aisle,
      quantity: shownAmount?.quantity ?? null,
      unit: shownAmount?.unit ?? 'piece',
    },
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const { ingredients } = useStarterRecipes();
  const findAisle = useMemo(() => createAisleLookup(ingredients), [ingredients]);
  const [typedName, typedQuantity] = useWatch({ control, name: ['name', 'quantity'] });
  const isNew = record === undefined;
  useEffect(() => {
    if (isNew && !getFieldState('aisle').isTouched) setValue('aisle', findAisle(typedName));
  }, [isNew, typedName, findAisle, getFieldState, setValue]);

  // A toast would cover the form while the next item is typed.
  const [confirmationText, setConfirmationText] = useState<string>();
  useAnnouncement(confirmationText);

  useAfterSheetOpens(() => isNew && setFocus('name'));

  async function saveItem({
    name,
    aisle,
    quantity,
    unit,
  }: z.output<typeof itemFormSchema>): Promise<Undo> {
    // The shown amount is converted and rounded, so an untouched one keeps the stored value.
    const isAmountUnchanged = quantity === shownAmount?.quantity && unit === shownAmount.unit;
    const amount = quantity === null ? undefined : { quantity, unit };
    const nextItem = isAmountUnchanged
      ? item
      : setGroceryItemChecked({ ...item, amount }, item.isChecked);
    return actions.saveRecord('groceryItem', { ...nextItem, name, aisle }, record?.id);
  }

  const saveAndClose = handleSubmit(async (values) => {
    const onUndo = await saveItem(values);
    if (isNew) showToast({ message: t('added', { name: values.name }), onUndo });
    onClose();
  });

  const saveAndContinue = handleSubmit(async (values) => {
    await saveItem(values);
    setConfirmationText(t('form.addedNext', { name: values.name }));
    setFocus('name');
    reset();
  });

  async function deleteItem(deletedRecord: GroceryRecord): Promise<void> {
    const onUndo = await (isManualGroceryItem(item)
      ? actions.deleteRecord(deletedRecord)
      : actions.saveRecord('groceryItem', dismissGroceryItem(item), deletedRecord.id));
    showToast({ message: t('deleted', { name: item.name }), onUndo });
    onClose();
  }

  return (
    <>
      {confirmationText !== undefined && (
        <Text variant="supporting" color="primary" weight="medium">
          {confirmationText}
        </Text>
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        errorMessage={t('form.nameError')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <Row align="flex-start" gap="md">
        <FormNumberField
          control={control}
          name="quantity"
          label={t('form.quantity')}
          limits={QUANTITY_LIMITS}
          style={styles.fill}
        />
        <Controller
          control={control}
          name="unit"
          render={({ field }) => (
            <SelectField
              label={t('form.unit')}
              options={GROCERY_UNITS.map((unit) => ({
                value: unit,
                label: formatShoppingUnit(unit, typedQuantity || 2),
              }))}
              value={field.value}
              onChange={field.onChange}
              style={styles.fill}
            />
          )}
        />
      </Row>
      <Controller
        control={control}
        name="aisle"
        render={({ field }) => (
          <SelectField
            label={t('form.aisle')}
            options={AISLES.map((aisle) => ({ value: aisle, label: t(`aisles.${aisle}`) }))}
            value={field.value}
            onChange={(aisle) => setValue('aisle', aisle, { shouldDirty: true, shouldTouch: true })}
          />
        )}
      />
      <SheetFooter>
        <Row>
          {record ? (
            <Button
              variant="danger"
              label={t('common:actions.delete')}
              onPress={() => deleteItem(record)}
            />
          ) : (
            <Button variant="tinted" label={t('form.addAnother')} onPress={saveAndContinue} />
          )}
          <Button
            label={t(record ? 'common:actions.save' : 'common:actions.add')}
            onPress={saveAndClose}
            style={styles.fill}
          />
        </Row>
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
