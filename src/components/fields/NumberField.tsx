import { type ReactElement, useState } from 'react';

import { formatNumberInput, parseNumberInput } from '@/locales/format';

import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: number | null;
  /** Receives `null` for blank text and `NaN` for text that is not a number. */
  onChange: (value: number | null) => void;
  isInteger?: boolean;
}

const MAX_TEXT_LENGTH = 12;

/** Keeps the text as typed, and replaces it only when `value` is changed from outside. */
export function NumberField({
  value,
  onChange,
  isInteger,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [text, setText] = useState(() => formatNumberInput(value));
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, parseNumberInput(text))) setText(formatNumberInput(value));
  }

  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      {...fieldProps}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(parseNumberInput(nextText));
      }}
    />
  );
}
