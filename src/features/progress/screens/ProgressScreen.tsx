import { useNavigation } from '@react-navigation/native';
import {
  getDefaultRangeDays,
  PROGRESS_RANGE_DAYS,
  type ProgressDay,
  type ProgressRangeDays,
} from '@sorrel/domain';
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

interface ProgressCardsProps {
  allDays: readonly ProgressDay[];
  /** Absent while `allDays` are loading. */
  dayCount: ProgressRangeDays | undefined;
}

function ProgressCards({ allDays, dayCount }: ProgressCardsProps): ReactElement {
  const { t } = useTranslation();
  const { readings, isLoading } = useWeightReadings();
  const days = useMemo(() => (dayCount ? allDays.slice(-dayCount) : []), [allDays, dayCount]);
  const dates = useMemo(() => days.map(({ date }) => date), [days]);

  if (dayCount === undefined || isLoading) {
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
  // Loading the longest range once lets the range control switch without a skeleton.
  const { days, isLoading } = useProgressDays(useCurrentDate(), LONGEST_RANGE_DAYS);
  const [selectedDayCount, setSelectedDayCount] = useState<ProgressRangeDays>();
  const dayCount = isLoading ? undefined : (selectedDayCount ?? getDefaultRangeDays(days));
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
          onChange={setSelectedDayCount}
        />
      }
    >
      <ProgressCards allDays={days} dayCount={dayCount} />
    </Screen>
  );
}
