import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodTile, Icon, Row, Text, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { formatMealTitle, formatPosition } from '../formatMeal';
import { TILE_HEIGHT, TITLE_LINE_COUNT } from './gridGeometry';
import type { PlanCell } from './planCells';

interface MealCellProps {
  cell: PlanCell;
  isReadOnly: boolean;
  onPress: () => void;
}

export function MealCell({ cell, isReadOnly, onPress }: MealCellProps): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { meal, isLeftover, hasWarning } = cell;
  const position = formatPosition(cell.position);

  if (!meal) {
    return isReadOnly ? (
      <View style={styles.empty} />
    ) : (
      <Touchable
        aria-label={t('grid.emptyLabel', { position })}
        onPress={onPress}
        style={styles.empty}
      >
        <Icon icon={Plus} color="textSecondary" />
      </Touchable>
    );
  }
  const labelParts = [
    t('grid.mealLabel', { position, title: formatMealTitle(meal) }),
    isLeftover && t('grid.leftovers'),
    meal.isLocked && t('grid.locked'),
    hasWarning && t('grid.hasWarning'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.meal}
    >
      <View style={styles.picture}>
        <FoodTile illustration={meal.recipe.illustration} size={TILE_HEIGHT} style={styles.tile} />
        {isLeftover && (
          <View style={[styles.marker, styles.leftovers]}>
            <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.leftoversText}>
              {t('grid.leftovers')}
            </Text>
          </View>
        )}
        {(hasWarning || meal.isLocked) && (
          <Row gap="xs" style={[styles.marker, styles.status]}>
            {hasWarning && <Icon icon={TriangleAlert} size={13} color="warning" />}
            {meal.isLocked && <Icon icon={Lock} size={13} color="primary" />}
          </Row>
        )}
      </View>
      <Text variant="caption" numberOfLines={TITLE_LINE_COUNT}>
        {meal.recipe.title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meal: { gap: spacing.xs },
  // The cell takes every touch, so that the image cannot start a drag of its own.
  picture: { pointerEvents: 'none' },
  tile: { width: '100%', borderRadius: radius.button },
  empty: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  marker: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.surface },
  leftovers: { top: spacing.xs, left: spacing.xs, paddingHorizontal: 6 },
  leftoversText: { fontSize: 11 },
  status: { right: spacing.xs, bottom: spacing.xs, padding: spacing.xs },
}));
