import { type LocalDate, parseLocalDate, toLocalDate } from '@sorrel/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';

import { DateTimeDialog } from './DateTimeDialog';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: LocalDate | undefined;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Where the picker opens while `value` is undefined. Defaults to the current date. */
  initialDate?: LocalDate;
  startOnYearSelection?: boolean;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  initialDate,
  startOnYearSelection,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatDate(value, 'withYear') : undefined}
        placeholder={t('fields.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      <DateTimeDialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        mode="date"
        value={parseLocalDate(value ?? initialDate ?? toLocalDate(clock.now()))}
        minimumDate={minDate ? parseLocalDate(minDate) : undefined}
        maximumDate={maxDate ? parseLocalDate(maxDate) : undefined}
        startOnYearSelection={startOnYearSelection}
        onConfirm={(date) => onChange(toLocalDate(date))}
      />
    </>
  );
}
