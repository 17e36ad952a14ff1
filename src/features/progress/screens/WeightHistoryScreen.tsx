import { useNavigation } from '@react-navigation/native';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { formatRelativeDate, formatWeight } from '@/locales/format';
import { useCurrentDate, useProfile } from '@/store';

import { HistoryScreen } from '../components/HistoryScreen';
import { formatWeightChange } from '../weightChange';

export function WeightHistoryScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const unit = useProfile().units.weight;
  return (
    <HistoryScreen
      type="weightEntry"
      title={t('weight.history')}
      addLabel={t('weight.log')}
      onAdd={() => navigation.navigate('WeightEntry')}
      emptyState={{
        icon: Weight,
        title: t('weight.emptyTitle'),
        message: t('weight.emptyMessage'),
      }}
      renderRow={({ record: { data }, previousRecord }) => (
        <ListRow
          title={formatWeight(data.kg, unit, 2)}
          subtitle={formatRelativeDate(data.date, currentDate)}
          value={previousRecord && formatWeightChange(data.kg - previousRecord.data.kg, unit)}
          onPress={() => navigation.navigate('WeightEntry', { entry: data })}
        />
      )}
    />
  );
}
