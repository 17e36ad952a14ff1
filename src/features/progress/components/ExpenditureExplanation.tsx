import type { CheckIn } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { formatKcal, formatNumber, formatWeight } from '@/locales/format';
import { useProfile } from '@/store';

import { getEnergyConclusion } from '../energyConclusion';
import { roundEstimateKcal } from '../roundEstimateKcal';
import { getTrendDirection } from '../weightChange';
import { CardHeading } from './CardHeading';

export function ExpenditureExplanation({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation('progress');
  const { units } = useProfile();
  const { estimate, formulaKcal, weeklyChangeKg = 0 } = checkIn;
  const intakeKcal = estimate.averageIntakeKcal ?? 0;
  const conclusion = getEnergyConclusion(weeklyChangeKg, intakeKcal - estimate.kcal);
  const details = [
    t('checkIn.energy.basis', {
      formula: formatKcal(roundEstimateKcal(formulaKcal)),
      dayCount: estimate.completeDayCount,
      weighInCount: estimate.weighInCount,
    }),
    estimate.partialDayCount > 0 &&
      t('checkIn.energy.partial', { count: estimate.partialDayCount }),
    estimate.outlierCount > 0 && t('checkIn.energy.outliers', { count: estimate.outlierCount }),
  ];
  return (
    <Card>
      <CardHeading
        isProminent
        label={t('checkIn.energy.label')}
        value={formatNumber(roundEstimateKcal(estimate.kcal))}
        unit={t('checkIn.energy.unit', {
          margin: formatNumber(roundEstimateKcal(estimate.uncertaintyKcal)),
        })}
      />
      <Text>
        {t(`checkIn.energy.${getTrendDirection(weeklyChangeKg)}`, {
          intake: formatKcal(roundEstimateKcal(intakeKcal)),
          rate: formatWeight(Math.abs(weeklyChangeKg), units.weight),
          conclusion: t(`checkIn.energy.conclusions.${conclusion}`),
        })}
      </Text>
      <Text variant="supporting">{details.filter(Boolean).join(' ')}</Text>
    </Card>
  );
}
