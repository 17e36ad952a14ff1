import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/locales/format';

import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown for any validation error, in place of the schema's message. */
  errorMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: BindingProps<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      error={fieldState.error && (errorMessage ?? fieldState.error.message)}
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

interface FormNumberFieldProps extends Omit<NumberFieldProps, 'value' | 'onChange'> {
  /** Gives the default error message; the form's schema does the validation. */
  limits?: { min: number; max: number };
}

/** A blank field sets the form value to `null`. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  limits,
  ...fieldProps
}: BindingProps<Values, Output> & FormNumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  function getErrorMessage(): string | undefined {
    if (Number.isNaN(value)) return t('validation.notANumber');
    if (errorMessage !== undefined || !limits) return errorMessage ?? fieldState.error?.message;
    const max = [formatNumber(limits.max, 2), fieldProps.suffix].filter(Boolean).join(' ');
    return t('validation.range', { min: formatNumber(limits.min, 2), max });
  }

  return (
    <NumberField
      error={fieldState.error && getErrorMessage()}
      {...fieldProps}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
    />
  );
}
