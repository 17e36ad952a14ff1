import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { uses24HourClock } from '@/locales/deviceLocale';
import { usePlatformComponents } from '@/services/PlatformComponents';
import { useTheme } from '@/theme';

import { Column } from '../base/Stack';
import { Button } from '../buttons/Button';
import { Sheet } from '../overlays/Sheet';
import { SheetFooter } from '../overlays/SheetFooter';

interface DateTimeDialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Android: opens the calendar on its year list. */
  startOnYearSelection?: boolean;
  onConfirm: (value: Date) => void;
}

type PickerProps = Omit<DateTimeDialogProps, 'isOpen'>;

function AndroidPicker({ title, onClose, onConfirm, ...pickerProps }: PickerProps): ReactElement {
  const { DateTimePicker } = usePlatformComponents();
  // The library reopens its dialog whenever a callback prop changes, so they are set once.
  const [callbacks] = useState(() => ({
    onDismiss: onClose,
    onValueChange: (_: unknown, date: Date) => {
      onClose();
      onConfirm(date);
    },
  }));
  return (
    <DateTimePicker
      accessibilityLabel={title}
      is24Hour={uses24HourClock}
      {...pickerProps}
      {...callbacks}
    />
  );
}

function SpinnerPicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
  onConfirm,
}: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { DateTimePicker } = usePlatformComponents();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <>
      <Column align="center">
        <DateTimePicker
          accessibilityLabel={title}
          display="spinner"
          themeVariant={scheme}
          mode={mode}
          value={draftValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_, date) => setDraftValue(date)}
        />
      </Column>
      <SheetFooter>
        <Button
          label={t('actions.done')}
          onPress={() => {
            onClose();
            onConfirm(draftValue);
          }}
        />
      </SheetFooter>
    </>
  );
}

/** The system dialog on Android, and the system spinner in a sheet on iOS. */
export function DateTimeDialog({
  isOpen,
  ...pickerProps
}: DateTimeDialogProps): ReactElement | null {
  if (Platform.OS === 'android') return isOpen ? <AndroidPicker {...pickerProps} /> : null;
  return (
    <Sheet isOpen={isOpen} onClose={pickerProps.onClose} title={pickerProps.title} isPanDisabled>
      <SpinnerPicker {...pickerProps} />
    </Sheet>
  );
}
