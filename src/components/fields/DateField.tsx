import { type LocalDate, toLocalDate } from '@sorrel/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';

import { DateDialog } from './DateDialog';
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
      <DateDialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={value ?? initialDate ?? toLocalDate(clock.now())}
        minDate={minDate}
        maxDate={maxDate}
        startOnYearSelection={startOnYearSelection}
        onChange={onChange}
      />
    </>
  );
}
