import { addLocalDays, CLASS_LIMITS, WORKOUT_TYPES } from '@sorrel/domain';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  DateField,
  FormNumberField,
  FormTextField,
  ListGroup,
  Row,
  SelectField,
  SwitchRow,
  TimeField,
} from '@/components';
import { useCurrentDate } from '@/store';

import type { ClassFormValues } from '../classForm';

export function ClassFormFields({
  control,
  hasRsvps,
}: {
  control: Control<ClassFormValues>;
  hasRsvps: boolean;
}): ReactElement {
  const { t } = useTranslation(['classes', 'common', 'progress']);
  const currentDate = useCurrentDate();
  const activityOptions = [
    { value: 'none' as const, label: t('editor.noActivity') },
    ...WORKOUT_TYPES.map((value) => ({ value, label: t(`progress:workouts.types.${value}`) })),
  ];

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        maxLength={CLASS_LIMITS.title.max}
        errorMessage={t('editor.titleError', CLASS_LIMITS.title)}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
        maxLength={CLASS_LIMITS.description.max}
      />
      <Controller
        control={control}
        name="workoutType"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={t('editor.activity')}
            options={activityOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange } }) => (
          <DateField
            label={t('editor.date')}
            minDate={currentDate}
            maxDate={addLocalDays(currentDate, CLASS_LIMITS.daysAhead.max - 1)}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="time"
        render={({ field: { value, onChange } }) => (
          <TimeField
            label={t('editor.time')}
            hint={hasRsvps ? t('editor.moveHint') : undefined}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Row gap="md" align="flex-start">
        <FormNumberField
          control={control}
          name="durationMin"
          label={t('editor.duration')}
          suffix={t('common:units.min')}
          limits={CLASS_LIMITS.durationMin}
          isInteger
          style={styles.half}
        />
        <FormNumberField
          control={control}
          name="capacity"
          label={t('editor.capacity')}
          placeholder={t('editor.noCapacity')}
          limits={CLASS_LIMITS.capacity}
          isInteger
          style={styles.half}
        />
      </Row>
      <FormTextField
        control={control}
        name="streamUrl"
        label={t('editor.streamUrl')}
        hint={t('editor.streamUrlHint')}
        errorMessage={t('editor.streamUrlError')}
        maxLength={CLASS_LIMITS.streamUrl.max}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ListGroup>
        <Controller
          control={control}
          name="isFree"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon={Gift}
              title={t('editor.isFree')}
              subtitle={t('editor.isFreeSubtitle')}
              isOn={value}
              onChange={onChange}
            />
          )}
        />
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
