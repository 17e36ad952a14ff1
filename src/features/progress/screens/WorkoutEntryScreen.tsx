import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { WORKOUT_MINUTES_LIMITS, workoutFieldsSchema } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateField,
  FormNumberField,
  IconButton,
  Screen,
  SegmentedControl,
  Text,
  useCloseAfterWrite,
} from '@/components';
import { formatQuantity } from '@/locales/format';
import { type MemberRecord, useCurrentDate, useRecordActions } from '@/store';

import { WorkoutTypePicker } from '../components/WorkoutTypePicker';

const DEFAULT_WORKOUT = { workoutType: 'walking', durationMinutes: 30 } as const;
const COMMON_DURATIONS_MINUTES = [15, 30, 45, 60];

export function WorkoutEntryScreen({
  route,
}: StaticScreenProps<{ record: MemberRecord<'workoutEntry'> } | undefined>): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const record = route.params?.record;
  const currentDate = useCurrentDate();
  const { saveRecord, updateRecord, deleteRecord } = useRecordActions();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(workoutFieldsSchema),
    defaultValues: record?.data ?? { ...DEFAULT_WORKOUT, date: currentDate },
  });
  const { value: selectedType, onChange: setType } = useController({
    control,
    name: 'workoutType',
  }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const durationMinutes = useWatch({ control, name: 'durationMinutes' });
  const closeForm = useCloseAfterWrite(formState.isDirty);

  const submit = handleSubmit(async (workout) => {
    const undo = await (record
      ? updateRecord(record, workout)
      : saveRecord('workoutEntry', workout));
    closeForm(undo, t('workouts.saved'));
  });

  return (
    <Screen
      title={t(record ? 'workouts.edit' : 'workouts.log')}
      headerActions={
        record && (
          <IconButton
            icon={Trash}
            label={t('workouts.delete')}
            onPress={async () => closeForm(await deleteRecord(record), t('workouts.deleted'))}
          />
        )
      }
      footer={<Button label={t('workouts.save')} onPress={submit} />}
    >
      <WorkoutTypePicker value={selectedType} onChange={setType} />
      <Card>
        <FormNumberField
          control={control}
          name="durationMinutes"
          isInteger
          label={t('workouts.duration')}
          suffix={t('common:units.min')}
          limits={WORKOUT_MINUTES_LIMITS}
        />
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('workouts.commonDurations')}
          options={COMMON_DURATIONS_MINUTES.map((minutes) => ({
            value: minutes,
            label: formatQuantity(minutes, 'min'),
          }))}
          value={durationMinutes}
          onChange={(minutes) =>
            setValue('durationMinutes', minutes, { shouldDirty: true, shouldValidate: true })
          }
        />
        <DateField
          label={t('workouts.date')}
          value={date}
          maxDate={currentDate}
          onChange={setDate}
        />
      </Card>
      <Text variant="supporting">{t('workouts.note')}</Text>
    </Screen>
  );
}
