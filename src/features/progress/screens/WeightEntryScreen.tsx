import type { StaticScreenProps } from '@react-navigation/native';
import { convertFromKg, WEIGHT_KG_LIMITS, type WeightEntry } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, DateField, FormNumberField, IconButton, Screen, Text } from '@/components';
import { formatRelativeDate, formatWeight } from '@/locales/format';
import { useCurrentDate, useProfile, useRecordsOnDate } from '@/store';

import { useWeightForm } from '../hooks/useWeightForm';
import { useWeightReadings } from '../hooks/useWeightReadings';

export function WeightEntryScreen({
  route,
}: StaticScreenProps<{ entry: WeightEntry } | undefined>): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const entry = route.params?.entry;
  const unit = useProfile().units.weight;
  const currentDate = useCurrentDate();
  const { form, submit, remove } = useWeightForm(entry);
  const { value: date, onChange: setDate } = useController({
    control: form.control,
    name: 'date',
  }).field;
  const latestReading = useWeightReadings().readings.at(-1);
  const [existingRecord] = useRecordsOnDate('weightEntry', date).records;
  const replacedKg =
    date === entry?.date || form.formState.isSubmitting ? undefined : existingRecord?.data.kg;

  return (
    <Screen
      title={t(entry ? 'weight.edit' : 'weight.log')}
      headerActions={
        entry && <IconButton icon={Trash} label={t('weight.delete')} onPress={remove} />
      }
      footer={<Button label={t('weight.save')} onPress={submit} />}
    >
      <Card>
        <FormNumberField
          control={form.control}
          name="weight"
          autoFocus={!entry}
          label={t('weight.field')}
          hint={
            latestReading &&
            t('weight.latest', {
              weight: formatWeight(latestReading.kg, unit),
              date: formatRelativeDate(latestReading.date, currentDate),
            })
          }
          suffix={t(`common:units.${unit}`)}
          limits={{
            min: convertFromKg(WEIGHT_KG_LIMITS.min, unit),
            // Rounding down keeps the displayed maximum acceptable.
            max: Math.floor(convertFromKg(WEIGHT_KG_LIMITS.max, unit)),
          }}
        />
        <DateField
          label={t('weight.date')}
          value={date}
          maxDate={currentDate}
          onChange={setDate}
          hint={
            replacedKg
              ? t('weight.replaceHint', { weight: formatWeight(replacedKg, unit) })
              : undefined
          }
        />
      </Card>
      <Text variant="supporting">{t('weight.hint')}</Text>
    </Screen>
  );
}
