import { zodResolver } from '@hookform/resolvers/zod';
import {
  CUSTOM_FOOD_KCAL_LIMITS,
  type Food,
  MAX_FOOD_NAME_LENGTH,
  TYPED_MACRO_LIMITS,
} from '@sorrel/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, FormTextField, Row, Sheet, SheetFooter } from '@/components';
import { formatFoodAmount } from '@/locales/format';

import { NutrientFields } from '../../components/NutrientFields';
import type { PhotoItem } from '../pending/pendingPhoto';
import { applyItemFields, type ItemFields, itemFieldsSchema, toItemFields } from './photoItems';

interface ItemActions {
  onSave: (food: Food) => void;
  onReplace: () => void;
  onRemove: () => void;
}

interface ItemFormProps extends ItemActions {
  item: PhotoItem;
  onDirtyChange: (isDirty: boolean) => void;
}

function ItemForm({
  item,
  onDirtyChange,
  onSave,
  onReplace,
  onRemove,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation(['capture', 'addFood', 'common']);
  const { control, handleSubmit, formState } = useForm<ItemFields>({
    resolver: zodResolver(itemFieldsSchema),
    defaultValues: toItemFields(item),
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <Column>
      <FormTextField
        control={control}
        name="name"
        label={t('addFood:custom.name')}
        errorMessage={t('addFood:custom.nameError')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <NutrientFields
        control={control}
        kcalLimits={CUSTOM_FOOD_KCAL_LIMITS}
        macroLimits={TYPED_MACRO_LIMITS}
      />
      <Row wrap>
        <Button
          variant="neutral"
          size="small"
          icon={ArrowLeftRight}
          label={t('review.replace')}
          onPress={onReplace}
          style={styles.action}
        />
        <Button
          variant="neutral"
          size="small"
          icon={Trash}
          label={t('common:actions.remove')}
          onPress={onRemove}
          style={styles.action}
        />
      </Row>
      <SheetFooter>
        <Button
          label={t('common:actions.save')}
          onPress={handleSubmit((fields) => onSave(applyItemFields(item, fields)))}
        />
      </SheetFooter>
    </Column>
  );
}

interface ItemEditSheetProps extends ItemActions {
  /** `undefined` closes the sheet. */
  item: PhotoItem | undefined;
  onClose: () => void;
}

export function ItemEditSheet({ item, onClose, ...actions }: ItemEditSheetProps): ReactElement {
  const { t } = useTranslation('capture');
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      isOpen={item !== undefined}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      title={t('review.editTitle')}
      subtitle={
        item && t('review.editSubtitle', { amount: formatFoodAmount(item.amount, item.food.basis) })
      }
    >
      {item && <ItemForm item={item} onDirtyChange={setIsDirty} {...actions} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
