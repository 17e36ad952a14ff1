import { useNavigation } from '@react-navigation/native';
import { PROGRESS_RANGE_DAYS, type ProgressRangeDays } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Screen, SegmentedControl, Skeleton } from '@/components';
import { useCurrentDate, useProgressDays } from '@/store';
import { radius } from '@/theme';

import { BadgesCard } from '../components/BadgesCard';
import { CaloriesCard } from '../components/CaloriesCard';
import { CheckInCard } from '../components/CheckInCard';
import { GoalRows } from '../components/GoalRows';
import { MacrosCard } from '../components/MacrosCard';
import { StepsChartCard } from '../components/StepsChartCard';
import { WeightCard } from '../components/WeightCard';
import { WorkoutsCard } from '../components/WorkoutsCard';
import { useWeightReadings } from '../hooks/useWeightReadings';

const LONGEST_RANGE_DAYS = Math.max(...PROGRESS_RANGE_DAYS);
const SKELETON_HEIGHTS = [250, 70, 130, 180];

function ProgressCards({ dayCount }: { dayCount: ProgressRangeDays }): ReactElement {
  const { t } = useTranslation();
  // Loading the longest range once lets the range control switch without a skeleton.
  const progress = useProgressDays(useCurrentDate(), LONGEST_RANGE_DAYS);
  const { readings, isLoading } = useWeightReadings();
  const days = useMemo(() => progress.days.slice(-dayCount), [progress.days, dayCount]);
  const dates = useMemo(() => days.map(({ date }) => date), [days]);

  if (progress.isLoading || isLoading) {
    return (
      <Column accessible aria-busy aria-label={t('states.loading')}>
        {SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} borderRadius={radius.card} />
        ))}
      </Column>
    );
  }
  return (
    <>
      <WeightCard dates={dates} readings={readings} />
      <CheckInCard />
      <GoalRows readings={readings} />
      <CaloriesCard days={days} />
      <BadgesCard />
      <MacrosCard days={days} />
      <StepsChartCard days={days} />
      <WorkoutsCard />
    </>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<ProgressRangeDays>(30);
  return (
    <Screen
      title={t('title')}
      headerActions={
        <Button
          size="small"
          variant="tinted"
          icon={Plus}
          label={t('weight.log')}
          onPress={() => navigation.navigate('WeightEntry')}
        />
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('rangeLabel')}
          options={PROGRESS_RANGE_DAYS.map((count) => ({
            value: count,
            label: t('range', { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      }
    >
      <ProgressCards dayCount={dayCount} />
    </Screen>
  );
}
