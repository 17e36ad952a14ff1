import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { formatQuantity, formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';

import { HistoryScreen } from '../components/HistoryScreen';
import { WORKOUT_ICONS } from '../workoutIcons';

export function WorkoutHistoryScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  return (
    <HistoryScreen
      type="workoutEntry"
      title={t('workouts.title')}
      addLabel={t('workouts.log')}
      onAdd={() => navigation.navigate('WorkoutEntry')}
      emptyState={{
        icon: Dumbbell,
        title: t('workouts.emptyTitle'),
        message: t('workouts.emptyMessage'),
      }}
      renderRow={({ record }) => (
        <ListRow
          icon={WORKOUT_ICONS[record.data.workoutType]}
          title={t(`workouts.types.${record.data.workoutType}`)}
          subtitle={formatRelativeDate(record.data.date, currentDate)}
          value={formatQuantity(record.data.durationMinutes, 'min')}
          onPress={() => navigation.navigate('WorkoutEntry', { record })}
        />
      )}
    />
  );
}
