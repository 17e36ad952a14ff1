import { toTimeOfDay } from '@sorrel/domain';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeOfDay } from '@/locales/format';

import { DateTimeDialog } from './DateTimeDialog';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface TimeProps {
  /** `HH:mm` */
  value: string | undefined;
  onChange: (timeOfDay: string) => void;
}

interface TimeDialogProps extends TimeProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export function TimeDialog({
  value = '12:00',
  onChange,
  ...dialogProps
}: TimeDialogProps): ReactElement {
  return (
    <DateTimeDialog
      {...dialogProps}
      mode="time"
      // The date is fixed so that no time falls in a daylight-saving gap.
      value={new Date(`2024-01-15T${value}:00`)}
      onConfirm={(date) => onChange(toTimeOfDay(date))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: TimeProps & FieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Clock}
        valueText={value ? formatTimeOfDay(value) : undefined}
        placeholder={t('fields.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      <TimeDialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
