import { averageLoggedDays, type ProgressDay } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components';
import { formatKcal, formatNumber } from '@/locales/format';
import { useCurrentDate, useProfile } from '@/store';

import { formatWeeklyChange } from '../weightChange';
import { CardHeading } from './CardHeading';

interface WeekReviewProps {
  days: readonly ProgressDay[];
  weeklyChangeKg: number | undefined;
}

export function WeekReview({ days, weeklyChangeKg }: WeekReviewProps): ReactElement {
  const { t } = useTranslation('progress');
  const currentDate = useCurrentDate();
  const { units } = useProfile();
  const averageKcal = averageLoggedDays(days, ({ total }) => total?.kcal, currentDate);
  const averageSteps = averageLoggedDays(days, ({ steps }) => steps, currentDate);
  const figures = [
    { name: 'loggedDays', value: formatNumber(days.filter(({ total }) => total).length) },
    { name: 'intake', value: averageKcal !== undefined && formatKcal(averageKcal) },
    { name: 'steps', value: averageSteps !== undefined && formatNumber(averageSteps) },
    {
      name: 'weight',
      value: weeklyChangeKg !== undefined && formatWeeklyChange(weeklyChangeKg, units.weight),
    },
  ] as const;

  return (
    <Card>
      <CardHeading label={t('checkIn.week.title')} />
      <Row wrap gap="md" align="flex-start">
        {figures.map(({ name, value }) => (
          <Column key={name} accessible gap="none" style={styles.figure}>
            <Text variant="supporting">{t(`checkIn.week.${name}`)}</Text>
            <Text variant="rowTitle" color={value ? 'text' : 'textSecondary'}>
              {value || t('checkIn.week.noValue')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexBasis: '45%', flexGrow: 1 } });
