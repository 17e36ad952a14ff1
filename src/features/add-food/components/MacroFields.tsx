import { MACROS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FormNumberField, Row, Text } from '@/components';

interface MacroFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  limits: { min: number; max: number };
}

export function MacroFields<Values extends Partial<Record<(typeof MACROS)[number], unknown>>>({
  control,
  limits,
}: MacroFieldsProps<Values>): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  return (
    <Column gap="xs">
      <Row wrap align="flex-start">
        {MACROS.map((macro) => (
          <FormNumberField
            key={macro}
            control={control}
            name={macro as FieldPath<Values>}
            label={t(`common:nutrients.${macro}`)}
            suffix={t('common:units.g')}
            limits={limits}
            style={styles.field}
          />
        ))}
      </Row>
      <Text variant="supporting">{t('macrosHint')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 84 } });
