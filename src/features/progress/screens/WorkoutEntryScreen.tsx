import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { WORKOUT_MINUTES_LIMITS, WORKOUT_TYPES, workoutFieldsSchema } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  DateField,
  FormNumberField,
  IconButton,
  Row,
  Screen,
  SectionLabel,
  Text,
  useCloseAfterWrite,
} from '@/components';
import { type MemberRecord, useCurrentDate, useRecordActions } from '@/store';

import { WORKOUT_ICONS } from '../workoutIcons';

const DEFAULT_WORKOUT = { workoutType: 'walking', durationMinutes: 30 } as const;

export function WorkoutEntryScreen({
  route,
}: StaticScreenProps<{ record: MemberRecord<'workoutEntry'> } | undefined>): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const record = route.params?.record;
  const currentDate = useCurrentDate();
  const { saveRecord, updateRecord, deleteRecord } = useRecordActions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(workoutFieldsSchema),
    defaultValues: record?.data ?? { ...DEFAULT_WORKOUT, date: currentDate },
  });
  const { value: selectedType, onChange: setType } = useController({
    control,
    name: 'workoutType',
  }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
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
      <SectionLabel title={t('workouts.type')} />
      <Row wrap role="radiogroup">
        {WORKOUT_TYPES.map((workoutType) => (
          <Chip
            key={workoutType}
            role="radio"
            icon={WORKOUT_ICONS[workoutType]}
            label={t(`workouts.types.${workoutType}`)}
            isSelected={workoutType === selectedType}
            onPress={() => setType(workoutType)}
          />
        ))}
      </Row>
      <Card>
        <FormNumberField
          control={control}
          name="durationMinutes"
          isInteger
          label={t('workouts.duration')}
          suffix={t('common:units.min')}
          limits={WORKOUT_MINUTES_LIMITS}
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
