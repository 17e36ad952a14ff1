import {
  calculateWeightTrend,
  convertFromKg,
  getCurrentWeeklyChange,
  type LocalDate,
  type WeightReading,
  type WeightUnit,
} from '@sorrel/domain';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card } from '@/components';
import { WeightChart } from '@/components/charts';
import { formatNumber, formatWeight } from '@/locales/format';
import { useCurrentDate, useProfile } from '@/store';

import { formatWeeklyChange, getTrendDirection } from '../weightChange';
import { CardHeading } from './CardHeading';

const DIRECTION_ICONS = { losing: TrendingDown, steady: MoveRight, gaining: TrendingUp };

function WeeklyChangeBadge({
  changeKg,
  unit,
}: {
  changeKg: number;
  unit: WeightUnit;
}): ReactElement {
  const { t } = useTranslation('progress');
  const direction = getTrendDirection(changeKg);
  const description = formatWeeklyChange(changeKg, unit);
  const rate = t('weight.weeklyChange', { weight: formatWeight(Math.abs(changeKg), unit) });
  return (
    <Badge
      icon={DIRECTION_ICONS[direction]}
      label={direction === 'steady' ? description : rate}
      accessibilityLabel={description}
    />
  );
}

interface WeightCardProps {
  dates: readonly LocalDate[];
  readings: readonly WeightReading[];
}

export function WeightCard({ dates, readings }: WeightCardProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { units, weightKg, targetWeightKg } = useProfile();
  const trend = useMemo(() => calculateWeightTrend(readings), [readings]);
  const weeklyChangeKg = getCurrentWeeklyChange(trend, useCurrentDate());
  const trendKg = trend.points.at(-1)?.kg;
  return (
    <Card>
      <CardHeading
        isProminent
        label={t(trendKg ? 'weight.trendLabel' : 'weight.startLabel')}
        value={formatNumber(convertFromKg(trendKg ?? weightKg, units.weight), 1)}
        unit={t(`common:units.${units.weight}`)}
        trailing={
          weeklyChangeKg !== undefined && (
            <WeeklyChangeBadge changeKg={weeklyChangeKg} unit={units.weight} />
          )
        }
      />
      <WeightChart dates={dates} readings={readings} unit={units.weight} goalKg={targetWeightKg} />
    </Card>
  );
}
