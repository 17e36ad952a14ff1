import {
  addLocalDays,
  calculateWeightTrend,
  listLocalDates,
  type SharedDiary,
} from '@sorrel/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, SectionLabel, Text } from '@/components';
import { WeightChart } from '@/components/charts';
import { formatWeight } from '@/locales/format';
import { useCurrentDate, useProfile } from '@/store';

const CHART_DAY_COUNT = 30;

/** Weights are shown in the coach's unit. */
export function ClientWeight({
  diary: { weights, targetWeightKg },
}: {
  diary: SharedDiary;
}): ReactElement {
  const { t } = useTranslation('coachConsole');
  const currentDate = useCurrentDate();
  const unit = useProfile().units.weight;
  const dates = useMemo(
    () => listLocalDates(addLocalDays(currentDate, 1 - CHART_DAY_COUNT), CHART_DAY_COUNT),
    [currentDate],
  );
  const { weeklyChangeKg } = calculateWeightTrend(weights);
  const latestKg = weights.at(-1)?.kg;
  return (
    <Column>
      <SectionLabel title={t('client.weight')} />
      <Card>
        {latestKg === undefined ? (
          <Text color="textSecondary">{t('client.noWeights')}</Text>
        ) : (
          <>
            <Row justify="space-between" wrap>
              <Text variant="title">{formatWeight(latestKg, unit)}</Text>
              {weeklyChangeKg !== undefined && (
                <Badge
                  tone="neutral"
                  label={t(weeklyChangeKg < 0 ? 'client.weeklyLoss' : 'client.weeklyGain', {
                    weight: formatWeight(Math.abs(weeklyChangeKg), unit),
                  })}
                />
              )}
            </Row>
            <WeightChart dates={dates} readings={weights} unit={unit} goalKg={targetWeightKg} />
          </>
        )}
      </Card>
    </Column>
  );
}
