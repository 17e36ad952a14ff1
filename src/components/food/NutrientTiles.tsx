import type { FoodNutrients } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatGrams, formatNumber } from '@/locales/format';
import { radius, spacing, useTheme } from '@/theme';

import { useIsLargeText } from '../base/fontScale';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';

const TILES = [
  { nutrient: 'kcal', color: 'textSecondary', tint: 'inset' },
  { nutrient: 'protein', color: 'protein', tint: 'proteinTint' },
  { nutrient: 'carbs', color: 'carbs', tint: 'carbsTint' },
  { nutrient: 'fat', color: 'fat', tint: 'fatTint' },
] as const;

interface NutrientTilesProps {
  nutrients: FoodNutrients | null;
  showsKcal?: boolean;
}

/** Calories and macros side by side. An unknown value is a dash. */
export function NutrientTiles({ nutrients, showsKcal = true }: NutrientTilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Row align="stretch" wrap={isLargeText}>
      {TILES.filter(({ nutrient }) => showsKcal || nutrient !== 'kcal').map(
        ({ nutrient, color, tint }) => {
          const formatValue = nutrient === 'kcal' ? formatNumber : formatGrams;
          const value = nutrients?.[nutrient];
          return (
            <Column
              key={nutrient}
              accessible
              flex={1}
              gap="none"
              align="center"
              style={[styles.tile, isLargeText && styles.half, { backgroundColor: colors[tint] }]}
            >
              <Text variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
                {value === undefined ? '–' : formatValue(value)}
              </Text>
              <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(`nutrients.${nutrient}`)}
              </Text>
            </Column>
          );
        },
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  half: { minWidth: '45%' },
});
