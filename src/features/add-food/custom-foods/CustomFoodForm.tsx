import { zodResolver } from '@hookform/resolvers/zod';
import {
  CUSTOM_FOOD_KCAL_LIMITS,
  type CustomFoodFields,
  customFoodFieldsSchema,
  FOOD_GRAMS_LIMITS,
  KCAL_PER_100_G_LIMITS,
  MACRO_PER_100_G_LIMITS,
  MAX_BARCODE_TEXT_LENGTH,
  MAX_BRAND_LENGTH,
  MAX_FOOD_NAME_LENGTH,
  TYPED_MACRO_LIMITS,
} from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  FormNumberField,
  FormTextField,
  Row,
  SegmentedControl,
  useSubmitOnce,
} from '@/components';
import { SheetScrollView } from '@/components/food';

import { NutrientFields } from '../components/NutrientFields';

const REFERENCES = ['serving', '100g'] as const;
const BLANK_FIELDS = { name: '', brand: '', barcode: '', reference: 'serving' } as const;

interface CustomFoodFormProps {
  initialValues?: Partial<CustomFoodFields>;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (fields: CustomFoodFields) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function CustomFoodForm({
  initialValues,
  onDirtyChange,
  onSave,
  onDelete,
}: CustomFoodFormProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { control, handleSubmit, formState } = useForm<CustomFoodFields>({
    resolver: zodResolver(customFoodFieldsSchema),
    defaultValues: { ...BLANK_FIELDS, ...initialValues },
  });
  const { field: reference } = useController({ control, name: 'reference' });
  const submitOnce = useSubmitOnce();
  const isPerServing = reference.value === 'serving';
  const { isDirty, isSubmitSuccessful } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  // After a scan, the barcode comes first to show that it was read.
  const startsWithBarcode = Boolean(initialValues?.barcode);
  const barcodeField = (
    <FormTextField
      control={control}
      name="barcode"
      label={t('custom.barcode')}
      hint={t('custom.barcodeHint')}
      errorMessage={t('custom.barcodeError')}
      inputMode="numeric"
      maxLength={MAX_BARCODE_TEXT_LENGTH}
    />
  );

  return (
    <>
      <SheetScrollView>
        {startsWithBarcode && barcodeField}
        <FormTextField
          control={control}
          name="name"
          label={t('custom.name')}
          errorMessage={t('custom.nameError')}
          maxLength={MAX_FOOD_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="brand"
          label={t('custom.brand')}
          autoCapitalize="words"
          maxLength={MAX_BRAND_LENGTH}
        />
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('custom.reference')}
          options={REFERENCES.map((value) => ({ value, label: t(`custom.references.${value}`) }))}
          value={reference.value}
          onChange={reference.onChange}
        />
        <NutrientFields
          control={control}
          kcalLimits={isPerServing ? CUSTOM_FOOD_KCAL_LIMITS : KCAL_PER_100_G_LIMITS}
          macroLimits={isPerServing ? TYPED_MACRO_LIMITS : MACRO_PER_100_G_LIMITS}
        />
        <FormNumberField
          control={control}
          name="servingG"
          label={t('custom.servingWeight')}
          hint={t(`custom.servingWeightHints.${reference.value}`)}
          suffix={t('common:units.g')}
          limits={FOOD_GRAMS_LIMITS}
        />
        {!startsWithBarcode && barcodeField}
      </SheetScrollView>
      <ActionBar>
        <Row align="stretch">
          {onDelete && (
            <Button
              variant="neutral"
              icon={Trash}
              label={t('common:actions.delete')}
              onPress={() => submitOnce(onDelete)}
            />
          )}
          <Button
            label={t('custom.save')}
            isLoading={isSubmitSuccessful}
            onPress={handleSubmit(onSave)}
            style={styles.save}
          />
        </Row>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
