import { averageLoggedDays, findTargetPeriod, type ProgressDay } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components';
import { BarChart } from '@/components/charts';
import { formatKcal, formatNumber } from '@/locales/format';
import { useCurrentDate, useTargetHistory, useTargets } from '@/store';

import { CardHeading } from './CardHeading';

export function CaloriesCard({ days }: { days: readonly ProgressDay[] }): ReactElement {
  const { t } = useTranslation('progress');
  const currentDate = useCurrentDate();
  const targetHistory = useTargetHistory(days[0]?.date ?? currentDate);
  const currentTargets = useTargets(currentDate);
  const averageKcal = averageLoggedDays(days, ({ total }) => total?.kcal, currentDate);
  const getTarget = ({ date }: ProgressDay): number =>
    (findTargetPeriod(targetHistory, date) ?? currentTargets).kcalTarget;

  return (
    <Card>
      <CardHeading
        label={t('calories.label')}
        value={averageKcal === undefined ? undefined : formatNumber(averageKcal)}
        unit={t('calories.average')}
      />
      <BarChart
        days={days}
        currentDate={currentDate}
        segmentColors={['primary']}
        getSegments={({ total }) => total && [total.kcal]}
        getTarget={getTarget}
        formatValue={(day) =>
          t('calories.readout', {
            kcal: formatNumber(day.total?.kcal ?? 0),
            target: formatKcal(getTarget(day)),
          })
        }
        emptyMessage={t('calories.empty')}
        summary={t('calories.summary', {
          average: formatKcal(averageKcal ?? 0),
          count: days.filter(({ total }) => total).length,
          dayCount: days.length,
        })}
      />
    </Card>
  );
}
