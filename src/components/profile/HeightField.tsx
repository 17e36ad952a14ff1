import { convertToCm, convertToFeetAndInches, HEIGHT_CM_LIMITS } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatHeight } from '@/locales/format';

import { Row } from '../base/Stack';
import { Field } from '../fields/Field';
import { FormNumberField } from '../fields/formFields';
import { NumberField } from '../fields/NumberField';
import type { ProfileFieldsProps } from './useProfileForm';

interface HeightParts {
  feet: number | null;
  inches: number | null;
}

function FeetAndInchesField({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { field, fieldState } = useController({ control, name: 'heightCm' });
  const { ref, value, onChange } = field;
  // The parts are state of their own, so that a blank or unnormalised part stays as typed.
  const [parts, setParts] = useState<HeightParts>(() =>
    value ? convertToFeetAndInches(value) : { feet: null, inches: null },
  );

  function updateParts({ feet, inches }: HeightParts): void {
    setParts({ feet, inches });
    onChange(convertToCm({ feet: feet ?? 0, inches: inches ?? 0 }));
  }

  const rangeMessage = t('common:validation.range', {
    min: formatHeight(HEIGHT_CM_LIMITS.min, 'ft_in'),
    max: formatHeight(HEIGHT_CM_LIMITS.max, 'ft_in'),
  });
  return (
    <Field label={t('height.label')} error={fieldState.error && rangeMessage}>
      <Row gap="md">
        <NumberField
          ref={ref}
          isInteger
          isLabelHidden
          label={t('height.feet')}
          suffix={t('common:units.ft')}
          value={parts.feet}
          onChange={(feet) => updateParts({ ...parts, feet })}
          style={styles.part}
        />
        <NumberField
          isLabelHidden
          label={t('height.inches')}
          suffix={t('common:units.in')}
          value={parts.inches}
          onChange={(inches) => updateParts({ ...parts, inches })}
          style={styles.part}
        />
      </Row>
    </Field>
  );
}

export function HeightField({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const units = useWatch({ control, name: 'units' });
  if (units?.height === 'ft_in') return <FeetAndInchesField control={control} />;
  return (
    <FormNumberField
      control={control}
      name="heightCm"
      label={t('height.label')}
      suffix={t('common:units.cm')}
      limits={HEIGHT_CM_LIMITS}
    />
  );
}

const styles = StyleSheet.create({ part: { flex: 1 } });
