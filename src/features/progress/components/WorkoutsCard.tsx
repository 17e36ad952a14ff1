import { useNavigation } from '@react-navigation/native';
import { calculateWeeklyActivity, getWeekStart, WEEKLY_ACTIVE_MINUTES_GOAL } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, ProgressBar } from '@/components';
import { BarChart } from '@/components/charts';
import { formatNumber, formatQuantity } from '@/locales/format';
import { useCurrentDate, useRecordsInRange } from '@/store';

import { CardHeading } from './CardHeading';

export function WorkoutsCard(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { records } = useRecordsInRange('workoutEntry', getWeekStart(currentDate), currentDate);
  const workouts = records.map(({ data }) => data);
  const { totalMinutes, days } = calculateWeeklyActivity(workouts, currentDate);
  const formattedValues = {
    minutes: formatNumber(totalMinutes),
    goal: formatNumber(WEEKLY_ACTIVE_MINUTES_GOAL),
  };
  return (
    <Card>
      <CardHeading
        label={t('workouts.label')}
        value={formattedValues.minutes}
        unit={t('workouts.weekTotal', formattedValues)}
        trailing={
          <IconButton
            variant="tinted"
            icon={Plus}
            label={t('workouts.log')}
            onPress={() => navigation.navigate('WorkoutEntry')}
          />
        }
      />
      <ProgressBar
        progress={totalMinutes / WEEKLY_ACTIVE_MINUTES_GOAL}
        label={t('workouts.summary', formattedValues)}
      />
      {totalMinutes > 0 && (
        <BarChart
          days={days}
          currentDate={currentDate}
          segmentColors={['primary']}
          getSegments={({ minutes }) => (minutes > 0 ? [minutes] : undefined)}
          formatValue={({ minutes }) => formatQuantity(minutes, 'min')}
          summary={t('workouts.chart')}
        />
      )}
      <Button
        variant="plain"
        size="small"
        label={t('workouts.seeAll')}
        onPress={() => navigation.navigate('WorkoutHistory')}
      />
    </Card>
  );
}
