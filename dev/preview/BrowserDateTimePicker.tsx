import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ChangeEvent, ComponentProps, ReactElement } from 'react';

import type { PlatformComponents } from '@/services/PlatformComponents';

const DATE_PATTERN = 'yyyy-MM-dd';
const TIME_PATTERN = 'HH:mm';

/** An HTML date or time input with the props of the native picker, which has no web view. */
export function BrowserDateTimePicker({
  value,
  mode,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onValueChange,
}: ComponentProps<PlatformComponents['DateTimePicker']>): ReactElement {
  const inputType = mode === 'time' ? 'time' : 'date';
  const pattern = mode === 'time' ? TIME_PATTERN : DATE_PATTERN;

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const date = parse(event.target.value, pattern, value);
    if (!isValid(date)) return;
    const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
    onValueChange?.({ nativeEvent }, date);
  }

  return (
    <input
      type={inputType}
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={{ font: '17px system-ui', padding: 12, borderRadius: 12, borderWidth: 1 }}
    />
  );
}
