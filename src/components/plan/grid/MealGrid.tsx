import type { LocalDate, MealPosition, PlanDay } from '@sorrel/domain';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Text } from '@/components';
import { spacing } from '@/theme';

import { useBottomInset } from '../../layout/useBottomInset';
import { DraggedMeal, DropOutline } from './DragOverlays';
import { calculateGridMetrics, CELL_GAP, COLUMN_COUNT, NO_CELL } from './gridGeometry';
import { DayColumn, SlotHeader } from './GridLabels';
import { MealCell } from './MealCell';
import type { PlanCell } from './planCells';
import { useMealDrag } from './useMealDrag';
import { useScrollAxis } from './useScrollAxis';

const STICKY_HEADER_INDICES = [1];

interface MealGridProps {
  days: readonly PlanDay[];
  cells: readonly PlanCell[];
  currentDate: LocalDate;
  /** Scrolls with the rows, above the slot names. */
  header: ReactNode;
  isReadOnly: boolean;
  onPressCell: (cell: PlanCell) => void;
  onPressDay: (date: LocalDate) => void;
  onSwap: (source: MealPosition, destination: MealPosition) => void;
}

export function MealGrid({
  days,
  cells,
  currentDate,
  header,
  isReadOnly,
  onPressCell,
  onPressDay,
  onSwap,
}: MealGridProps): ReactElement {
  const { t } = useTranslation('plan');
  const { width, fontScale } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const metrics = calculateGridMetrics(width, fontScale);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [slotHeaderHeight, setSlotHeaderHeight] = useState(0);
  const horizontalAxis = useScrollAxis('x');
  const verticalAxis = useScrollAxis('y');
  const drag = useMealDrag({
    metrics,
    gridTop: headerHeight + slotHeaderHeight,
    horizontalAxis,
    verticalAxis,
    onDrop(sourceIndex, targetIndex) {
      const source = cells[sourceIndex];
      const target = cells[targetIndex];
      if (source && target) onSwap(source.position, target.position);
    },
  });
  const draggedMeal = cells[drag.sourceIndex]?.meal;
  const isScrollEnabled = drag.sourceIndex === NO_CELL;
  const cellSize = { width: metrics.columnWidth, height: metrics.rowHeight };
  const hasMeasuredHeader = useRef(false);

  /** The grid opens at the current day, unless that would hide a notice in the header. */
  function measureHeader({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeaderHeight(layout.height);
    const currentIndex = days.findIndex(({ date }) => date === currentDate);
    if (!hasMeasuredHeader.current && layout.height === 0 && currentIndex > 0) {
      verticalAxis.jumpTo(currentIndex * metrics.rowHeight);
    }
    hasMeasuredHeader.current = true;
  }

  return (
    <View style={styles.fill}>
      <Animated.ScrollView
        {...verticalAxis.scrollViewProps}
        scrollEnabled={isScrollEnabled}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
      >
        <View style={styles.gutters} onLayout={measureHeader}>
          {header}
        </View>
        <SlotHeader
          scrollOffset={horizontalAxis.offset}
          metrics={metrics}
          onLayout={(event) => setSlotHeaderHeight(event.nativeEvent.layout.height)}
        />
        <View style={styles.rows}>
          <DayColumn days={days} currentDate={currentDate} metrics={metrics} onPress={onPressDay} />
          <Animated.ScrollView
            {...horizontalAxis.scrollViewProps}
            scrollEnabled={isScrollEnabled}
            showsHorizontalScrollIndicator={false}
          >
            <View
              style={[styles.cells, { width: metrics.columnWidth * COLUMN_COUNT + spacing.md }]}
            >
              {cells.map((cell, cellIndex) => (
                <GestureDetector
                  key={cellIndex}
                  gesture={drag
                    .createGesture(cellIndex)
                    .enabled(!isReadOnly && cell.meal !== undefined)}
                >
                  <View
                    collapsable={false}
                    style={[styles.cell, cellSize, cellIndex === drag.sourceIndex && styles.source]}
                  >
                    <MealCell
                      cell={cell}
                      isReadOnly={isReadOnly}
                      onPress={() => {
                        if (!drag.isDragging()) onPressCell(cell);
                      }}
                    />
                  </View>
                </GestureDetector>
              ))}
              <DropOutline targetIndex={drag.targetIndex} metrics={metrics} />
            </View>
          </Animated.ScrollView>
        </View>
        {!isReadOnly && (
          <Text variant="supporting" align="center" style={styles.gutters}>
            {t('grid.dragHint')}
          </Text>
        )}
      </Animated.ScrollView>
      {draggedMeal && (
        <DraggedMeal recipe={draggedMeal.recipe} center={drag.center} metrics={metrics} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutters: { paddingHorizontal: spacing.gutter },
  rows: { flexDirection: 'row' },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingRight: CELL_GAP },
  source: { opacity: 0.2 },
});
