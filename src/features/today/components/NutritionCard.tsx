import { type LocalDate, MACROS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Card,
  Column,
  ProgressBar,
  ProgressRing,
  Row,
  Skeleton,
  Text,
  useIsCompact,
} from '@/components';
import { formatKcal, formatNumber, formatQuantity } from '@/locales/format';
import { useDailyTotals, useTargets } from '@/store';

const MACRO_TARGET_KEYS = { protein: 'proteinG', carbs: 'carbG', fat: 'fatG' } as const;
const MAX_RING_FONT_SCALE = 1.2;
const MIN_MACRO_COLUMN_WIDTH = 100;

interface MacroBarProps {
  macro: (typeof MACROS)[number];
  eatenG: number;
  targetG: number;
}

function MacroBar({ macro, eatenG, targetG }: MacroBarProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const name = t(`common:nutrients.${macro}`);
  const eaten = formatNumber(eatenG);
  const target = formatQuantity(targetG, 'g');
  return (
    <Column gap="xs">
      <Row aria-hidden gap="none" justify="space-between" wrap>
        <Text variant="supporting" weight="semibold" color={macro}>
          {name}
        </Text>
        <Text variant="supporting" isTabular>
          <Text variant="supporting" weight="semibold" color="text">
            {eaten}
          </Text>
          {` / ${target}`}
        </Text>
      </Row>
      <ProgressBar
        progress={targetG > 0 ? eatenG / targetG : 0}
        color={`${macro}Fill`}
        label={t('calories.macroSummary', { macro: name, eaten, target })}
      />
    </Column>
  );
}

export function NutritionCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('today');
  const targets = useTargets(date);
  const { totals, isLoading } = useDailyTotals(date, date);
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const [total] = totals;
  const eatenKcal = Math.round(total?.kcal ?? 0);
  const remainingKcal = targets.kcalTarget - eatenKcal;
  const summary = { eaten: formatNumber(eatenKcal), target: formatKcal(targets.kcalTarget) };

  return (
    <Card>
      <Row gap={isCompact ? 'md' : 'xl'} justify="center" wrap>
        <ProgressRing
          size={isCompact ? 108 : 132}
          strokeWidth={isCompact ? 10 : 12}
          progress={eatenKcal / targets.kcalTarget}
          label={t('calories.summary', summary)}
        >
          {isLoading ? (
            <Skeleton width={64} height={34} />
          ) : (
            <Text
              variant={isCompact ? 'title' : 'display'}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
            >
              {formatNumber(Math.abs(remainingKcal))}
            </Text>
          )}
          <Text variant="supporting" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
            {t(remainingKcal < 0 ? 'calories.over' : 'calories.left')}
          </Text>
        </ProgressRing>
        <Column style={[styles.macros, { flexBasis: MIN_MACRO_COLUMN_WIDTH * fontScale }]}>
          {MACROS.map((macro) => (
            <MacroBar
              key={macro}
              macro={macro}
              eatenG={total?.[macro] ?? 0}
              targetG={targets[MACRO_TARGET_KEYS[macro]]}
            />
          ))}
          <Text aria-hidden variant="caption" color="textSecondary" isTabular>
            {t('calories.eaten', summary)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ macros: { flexGrow: 1, flexShrink: 1 } });
