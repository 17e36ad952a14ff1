import type { Recipe } from '@sorrel/domain';
import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { FoodTile, Text } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import {
  CELL_GAP,
  getCellCenter,
  type GridMetrics,
  NO_CELL,
  type Point,
  TILE_HEIGHT,
  TITLE_LINE_COUNT,
} from './gridGeometry';

const OUTLINE_WIDTH = 2;

interface DropOutlineProps {
  targetIndex: SharedValue<number>;
  metrics: GridMetrics;
}

/** Marks the drop target. It is positioned in grid coordinates and scrolls with the cells. */
export function DropOutline({ targetIndex, metrics }: DropOutlineProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getCellCenter(targetIndex.get(), metrics);
    return {
      opacity: targetIndex.get() === NO_CELL ? 0 : 1,
      transform: [
        { translateX: x - metrics.columnWidth / 2 },
        { translateY: y - metrics.rowHeight / 2 },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.outline, { width: metrics.columnWidth - CELL_GAP }, positionStyle]}
    />
  );
}

interface DraggedMealProps {
  recipe: Recipe;
  center: SharedValue<Point>;
  metrics: GridMetrics;
}

/** Follows the finger above both scroll views. */
export function DraggedMeal({ recipe, center, metrics }: DraggedMealProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: center.get().x + metrics.dayColumnWidth - (metrics.columnWidth + CELL_GAP) / 2,
      },
      { translateY: center.get().y - metrics.rowHeight / 2 },
      { rotate: '4deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="dragged-meal"
      style={[styles.card, { width: metrics.columnWidth }, positionStyle]}
    >
      <FoodTile illustration={recipe.illustration} size={TILE_HEIGHT} style={styles.tile} />
      <Text variant="caption" align="center" numberOfLines={TITLE_LINE_COUNT} style={styles.title}>
        {recipe.title}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    height: TILE_HEIGHT,
    borderRadius: radius.button,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  card: {
    position: 'absolute',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 24px ${colors.shadow}, 0 2px 6px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  tile: { width: '100%', borderRadius: radius.button },
  title: { padding: spacing.xs },
}));
