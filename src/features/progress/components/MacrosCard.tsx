import { averageLoggedDays, MACROS, type ProgressDay } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components';
import { BarChart } from '@/components/charts';
import { formatGrams } from '@/locales/format';
import { useCurrentDate, useTargets } from '@/store';

import { CardHeading } from './CardHeading';

type Macro = (typeof MACROS)[number];

export function MacrosCard({ days }: { days: readonly ProgressDay[] }): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const currentDate = useCurrentDate();
  const { proteinG, carbG, fatG } = useTargets(currentDate);
  const targetGrams = { protein: proteinG, carbs: carbG, fat: fatG };
  const getAverage = (macro: Macro): number =>
    averageLoggedDays(days, ({ total }) => total?.[macro], currentDate) ?? 0;

  return (
    <Card>
      <CardHeading label={t('macros.label')} />
      {days.some(({ total }) => total) && (
        <Row align="flex-start" wrap>
          {MACROS.map((macro) => (
            <Column key={macro} gap="none" accessible style={styles.macro}>
              <Text variant="supporting" weight="semibold" color={macro}>
                {t(`common:nutrients.${macro}`)}
              </Text>
              <Text variant="heading" weight="bold" isTabular>
                {formatGrams(getAverage(macro))}
              </Text>
              <Text variant="supporting">
                {t('macros.target', { grams: formatGrams(targetGrams[macro]) })}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      <BarChart
        days={days}
        currentDate={currentDate}
        segmentColors={MACROS.map((macro) => `${macro}Fill` as const)}
        getSegments={({ total }) => total && MACROS.map((macro) => total[macro])}
        formatValue={({ total }) =>
          MACROS.map(
            (macro) => `${t(`common:macroInitials.${macro}`)} ${formatGrams(total?.[macro] ?? 0)}`,
          ).join(' · ')
        }
        emptyMessage={t('macros.empty')}
        summary={t('macros.summary', {
          protein: formatGrams(getAverage('protein')),
          carbs: formatGrams(getAverage('carbs')),
          fat: formatGrams(getAverage('fat')),
        })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ macro: { flexGrow: 1, minWidth: '30%' } });
