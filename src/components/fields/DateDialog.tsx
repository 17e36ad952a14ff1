import { type LocalDate, parseLocalDate, toLocalDate } from '@sorrel/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';

import { DateTimeDialog } from './DateTimeDialog';

/**
 * The pickers keep the time of day. Hermes applies the zone's present offset to past dates and the
 * pickers its historical one, so a midnight in the year of a birth could be read as the day before.
 */
const PICKER_HOUR = 12;

interface DateDialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  startOnYearSelection?: boolean;
}

export function DateDialog({
  value,
  onChange,
  minDate,
  maxDate,
  ...dialogProps
}: DateDialogProps): ReactElement {
  return (
    <DateTimeDialog
      {...dialogProps}
      mode="date"
      value={setHours(parseLocalDate(value), PICKER_HOUR)}
      minimumDate={minDate ? parseLocalDate(minDate) : undefined}
      maximumDate={maxDate ? endOfDay(parseLocalDate(maxDate)) : undefined}
      onConfirm={(date) => onChange(toLocalDate(date))}
    />
  );
}
