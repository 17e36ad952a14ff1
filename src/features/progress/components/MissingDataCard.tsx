import { MIN_COMPLETE_DAY_COUNT, MIN_WEIGH_IN_COUNT } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, Text } from '@/components';
import { formatDate, formatKcal } from '@/locales/format';

import type { CheckInState } from '../hooks/useCheckIn';

interface RequirementProps {
  label: string;
  count: number;
  requiredCount: number;
  isMet: boolean;
  hint?: string;
}

function Requirement({ label, count, requiredCount, isMet, hint }: RequirementProps): ReactElement {
  const { t } = useTranslation('progress');
  // Enough weigh-ins can still be too close together or too old, which one more puts right.
  const usableCount = isMet ? requiredCount : Math.min(count, requiredCount - 1);
  const unmetText =
    count >= requiredCount
      ? t('checkIn.insufficient.oneMore')
      : t('checkIn.insufficient.count', { count, required: requiredCount });
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="supporting">{isMet ? t('checkIn.insufficient.done') : unmetText}</Text>
      </Row>
      <ProgressBar progress={usableCount / requiredCount} label={label} />
      {hint !== undefined && !isMet && <Text variant="supporting">{hint}</Text>}
    </Column>
  );
}

export function MissingDataCard({
  checkIn,
  kcalTarget,
  weighInSpanDate,
}: CheckInState): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('checkIn.insufficient.title')}
      </Text>
      <Text color="textSecondary">
        {t('checkIn.insufficient.message', { kcal: formatKcal(kcalTarget) })}
      </Text>
      <Requirement
        label={t('checkIn.insufficient.meals')}
        count={checkIn.estimate.completeDayCount}
        requiredCount={MIN_COMPLETE_DAY_COUNT}
        isMet={checkIn.hasEnoughMeals}
      />
      <Requirement
        label={t('checkIn.insufficient.weights')}
        count={checkIn.estimate.weighInCount}
        requiredCount={MIN_WEIGH_IN_COUNT}
        isMet={checkIn.hasEnoughWeights}
        hint={
          weighInSpanDate
            ? t('checkIn.insufficient.spanHint', { date: formatDate(weighInSpanDate) })
            : t('checkIn.insufficient.weightsHint')
        }
      />
    </Card>
  );
}
