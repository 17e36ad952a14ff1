import { useNavigation } from '@react-navigation/native';
import { averageLoggedDays, type ProgressDay } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton } from '@/components';
import { BarChart } from '@/components/charts';
import { formatNumber } from '@/locales/format';
import { useCurrentDate, useStepGoal } from '@/store';

import { CardHeading } from './CardHeading';

export function StepsChartCard({ days }: { days: readonly ProgressDay[] }): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const goal = useStepGoal();
  const averageSteps = averageLoggedDays(days, ({ steps }) => steps, currentDate);
  return (
    <Card>
      <CardHeading
        label={t('steps.label')}
        value={averageSteps === undefined ? undefined : formatNumber(averageSteps)}
        unit={t('steps.average')}
        trailing={
          <IconButton
            variant="tinted"
            icon={Plus}
            label={t('steps.manage')}
            onPress={() => navigation.navigate('Steps')}
          />
        }
      />
      <BarChart
        days={days}
        currentDate={currentDate}
        segmentColors={['accent']}
        getSegments={({ steps }) => (steps === undefined ? undefined : [steps])}
        getTarget={() => goal}
        formatValue={({ steps = 0 }) => t('steps.readout', { steps: formatNumber(steps) })}
        emptyMessage={t('steps.empty')}
        summary={t('steps.summary', {
          average: formatNumber(averageSteps ?? 0),
          count: days.filter(({ steps }) => steps).length,
          dayCount: days.length,
        })}
      />
    </Card>
  );
}
