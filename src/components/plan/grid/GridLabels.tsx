import { type LocalDate, MEAL_SLOTS, type PlanDay } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text, Touchable } from '@/components';
import { formatDate, formatKcal, formatNumber } from '@/locales/format';
import { createStyles, spacing } from '@/theme';

import { COLUMN_COUNT, type GridMetrics, TILE_HEIGHT } from './gridGeometry';

interface SlotHeaderProps {
  scrollOffset: SharedValue<number>;
  metrics: GridMetrics;
  onLayout: ViewProps['onLayout'];
}

/** Stays above the rows and follows their horizontal offset. Each cell names its own slot. */
export function SlotHeader({ scrollOffset, metrics, onLayout }: SlotHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.header, { paddingLeft: metrics.dayColumnWidth }]}
    >
      <View style={styles.clip}>
        <Animated.View
          style={[styles.slots, { width: metrics.columnWidth * COLUMN_COUNT }, offsetStyle]}
        >
          {MEAL_SLOTS.map((slot) => (
            <Text
              key={slot}
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.6}
              style={styles.slot}
            >
              {t(`slots.${slot}`)}
            </Text>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

interface DayColumnProps {
  days: readonly PlanDay[];
  currentDate: LocalDate;
  metrics: GridMetrics;
  onPress: (date: LocalDate) => void;
}

export function DayColumn({ days, currentDate, metrics, onPress }: DayColumnProps): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  return (
    <View style={{ width: metrics.dayColumnWidth }}>
      {days.map(({ date, meals, nutrients }) => (
        <View key={date} style={{ height: metrics.rowHeight }}>
          <Touchable
            aria-label={t('grid.dayLabel', {
              day: formatDate(date, 'weekday'),
              kcal: formatKcal(nutrients.kcal),
            })}
            onPress={() => onPress(date)}
            style={styles.day}
          >
            <Text
              variant="rowTitle"
              color={date === currentDate ? 'primary' : 'text'}
              numberOfLines={1}
            >
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text variant="supporting" isTabular numberOfLines={1}>
              {meals.length > 0 ? formatNumber(nutrients.kcal) : '–'}
            </Text>
            {date === currentDate && <View style={styles.currentMarker} />}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm, backgroundColor: colors.background },
  clip: { overflow: 'hidden' },
  slots: { flexDirection: 'row' },
  slot: { flex: 1 },
  day: { minHeight: TILE_HEIGHT, justifyContent: 'center', paddingLeft: spacing.gutter },
  currentMarker: {
    position: 'absolute',
    left: 0,
    width: 4,
    height: 36,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
}));
