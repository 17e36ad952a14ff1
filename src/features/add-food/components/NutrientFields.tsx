import { MACROS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FormNumberField, Row, Text } from '@/components';

interface NutrientFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  kcalLimits: { min: number; max: number };
  macroLimits: { min: number; max: number };
}

export function NutrientFields<
  Values extends Partial<Record<'kcal' | (typeof MACROS)[number], unknown>>,
>({ control, kcalLimits, macroLimits }: NutrientFieldsProps<Values>): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  return (
    <>
      <FormNumberField
        control={control}
        name={'kcal' as FieldPath<Values>}
        label={t('common:nutrients.kcal')}
        suffix={t('common:units.kcal')}
        limits={kcalLimits}
      />
      <Column gap="xs">
        <Row wrap align="flex-start">
          {MACROS.map((macro) => (
            <FormNumberField
              key={macro}
              control={control}
              name={macro as FieldPath<Values>}
              label={t(`common:nutrients.${macro}`)}
              suffix={t('common:units.g')}
              limits={macroLimits}
              style={styles.field}
            />
          ))}
        </Row>
        <Text variant="supporting">{t('macrosHint')}</Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 84 } });
