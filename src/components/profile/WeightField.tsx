import { convertFromKg, convertToKg, WEIGHT_KG_LIMITS, type WeightUnit } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber, formatQuantity } from '@/locales/format';

import { NumberField } from '../fields/NumberField';
import type { ProfileFieldsProps } from './useProfileForm';

interface WeightFieldProps extends ProfileFieldsProps {
  name: 'weightKg' | 'targetWeightKg';
  label: string;
  unit: WeightUnit;
  hint?: string;
  /** Replaces the range message. */
  errorMessage?: string;
}

/** Edits kilograms in `unit`. The form value changes only when the member types. */
export function WeightField({
  control,
  name,
  unit,
  errorMessage,
  ...fieldProps
}: WeightFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const rangeMessage = t('validation.range', {
    min: formatNumber(Math.ceil(convertFromKg(WEIGHT_KG_LIMITS.min, unit))),
    max: formatQuantity(Math.floor(convertFromKg(WEIGHT_KG_LIMITS.max, unit)), unit),
  });
  return (
    <NumberField
      {...fieldProps}
      ref={ref}
      suffix={t(`units.${unit}`)}
      error={fieldState.error && (errorMessage ?? rangeMessage)}
      value={typeof value === 'number' ? convertFromKg(value, unit) : null}
      onChange={(weight) => onChange(weight === null ? null : convertToKg(weight, unit))}
    />
  );
}
