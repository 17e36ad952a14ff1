import { addLocalDays, calculateMean, listLocalDates, type SharedDiary } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, SectionLabel, Text } from '@/components';
import { BarChart } from '@/components/charts';
import { formatKcal } from '@/locales/format';
import { useCurrentDate } from '@/store';

const DAY_COUNT = 14;

interface ClientIntakeProps {
  diary: SharedDiary;
  kcalTarget: number | undefined;
}

/** Ends yesterday, because an incomplete day would lower the average. */
export function ClientIntake({ diary, kcalTarget }: ClientIntakeProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  const currentDate = useCurrentDate();
  const days = listLocalDates(addLocalDays(currentDate, -DAY_COUNT), DAY_COUNT).map((date) => ({
    date,
    kcal: diary.days.find((day) => day.date === date)?.kcal,
  }));
  const loggedKcal = days.flatMap(({ kcal }) => kcal ?? []);
  const averageKcal = calculateMean(loggedKcal);
  const loggedLabel = t('client.loggedDays', { count: loggedKcal.length, dayCount: DAY_COUNT });
  return (
    <Column>
      <SectionLabel title={t('client.intake')} />
      <Card>
        {averageKcal === undefined ? (
          <Text color="textSecondary">{t('client.noIntake', { dayCount: DAY_COUNT })}</Text>
        ) : (
          <>
            <Row justify="space-between" wrap>
              <Text variant="title">{formatKcal(averageKcal)}</Text>
              <Badge tone="neutral" label={loggedLabel} />
            </Row>
            <BarChart
              days={days}
              currentDate={currentDate}
              segmentColors={['primary']}
              getSegments={({ kcal }) => (kcal === undefined ? undefined : [kcal])}
              getTarget={kcalTarget === undefined ? undefined : () => kcalTarget}
              formatValue={({ kcal = 0 }) => formatKcal(kcal)}
              summary={`${t('client.kcalTarget', { kcal: formatKcal(averageKcal) })}, ${loggedLabel}`}
            />
            {kcalTarget !== undefined && (
              <Text variant="supporting">
                {t('client.intakeTarget', { kcal: formatKcal(kcalTarget) })}
              </Text>
            )}
          </>
        )}
      </Card>
    </Column>
  );
}
