import { DAYS_PER_WEEK, type LocalDate } from '@sorrel/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { formatDate } from '@/locales/format';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { getColumnX } from './chartPaths';
import { useChartSelection } from './useChartSelection';

const AXIS_WIDTH = 36;
const AXIS_LABEL_HEIGHT = 16;
const MAX_AXIS_FONT_SCALE = 1.2;
/** The gutters, card padding and card border around a chart, for the frame before layout. */
const ESTIMATED_MARGIN = 2 * (spacing.gutter + spacing.lg + 1);

interface ChartFrameProps {
  dates: readonly LocalDate[];
  height: number;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** The indexes of the dates that a touch can select, in ascending order. */
  selectableIndexes: readonly number[];
  formatValue: (dateIndex: number) => string;
  gridLines?: readonly { y: number; label: string }[];
  /** Shown over the plot when nothing can be selected. */
  emptyMessage?: string;
  /** Views laid over the plot. */
  overlay?: ReactNode;
  renderPlot: (plotWidth: number) => ReactNode;
}

function DateAxis({ dates, width }: { dates: readonly LocalDate[]; width: number }): ReactElement {
  const isWeek = dates.length <= DAYS_PER_WEEK;
  const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  return (
    <Row gap="none" justify="space-between" style={{ width }}>
      {dates
        .filter((_, index) => isWeek || labelledIndexes.includes(index))
        .map((date) => (
          <Text
            key={date}
            variant="caption"
            weight="regular"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={isWeek ? 1 : MAX_AXIS_FONT_SCALE}
            style={isWeek && { flex: 1 }}
          >
            {formatDate(date, isWeek ? 'weekdayShort' : 'short')}
          </Text>
        ))}
    </Row>
  );
}

/** The axes, the touch readout and the accessibility that every chart shares. */
export function ChartFrame({
  dates,
  height,
  summary,
  selectableIndexes,
  formatValue,
  gridLines = [],
  emptyMessage,
  overlay,
  renderPlot,
}: ChartFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('charts');
  const [width, setWidth] = useState(useWindowDimensions().width - ESTIMATED_MARGIN);
  const plotWidth = width - (gridLines.some(({ label }) => label !== '') ? AXIS_WIDTH : 0);
  const { selectedIndex, gesture, moveSelection } = useChartSelection(
    dates,
    selectableIndexes,
    plotWidth,
  );
  const selectedDate = dates[selectedIndex];
  const selectedX = getColumnX(selectedIndex, dates.length, plotWidth);
  const readout =
    selectedDate &&
    t('readout', { date: formatDate(selectedDate, 'medium'), value: formatValue(selectedIndex) });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={readout}
        accessibilityHint={t('hint')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        // A hidden tab is laid out with a width of zero.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={styles.frame}
      >
        <View style={{ height }}>
          <Svg width={plotWidth} height={height} style={StyleSheet.absoluteFill}>
            {gridLines.map(({ y }) => (
              <Line key={y} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
            ))}
            {renderPlot(plotWidth)}
            {readout && <Line x1={selectedX} x2={selectedX} y2={height} stroke={colors.text} />}
          </Svg>
          {gridLines.map(({ y, label }) => (
            <Text
              key={y}
              variant="caption"
              weight="regular"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              style={[styles.gridLabel, { top: y - AXIS_LABEL_HEIGHT / 2 }]}
            >
              {label}
            </Text>
          ))}
          {overlay}
          {selectableIndexes.length === 0 && emptyMessage !== undefined && (
            <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
              <Text variant="supporting" align="center" style={styles.emptyMessage}>
                {emptyMessage}
              </Text>
            </Column>
          )}
          {readout && (
            <Row gap="none" style={[styles.readoutRow, { width, bottom: height - spacing.xs }]}>
              <View style={{ flexGrow: selectedX }} />
              <View style={styles.readout}>
                <Text variant="caption" color="background" isTabular>
                  {readout}
                </Text>
              </View>
              <View style={{ flexGrow: width - selectedX }} />
            </Row>
          )}
        </View>
        <DateAxis dates={dates} width={plotWidth} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The padding and the card's gap leave room for the readout.
  frame: { gap: spacing.sm, paddingTop: spacing.sm },
  gridLabel: { position: 'absolute', right: 0 },
  emptyMessage: { backgroundColor: colors.surface, paddingHorizontal: spacing.sm },
  readoutRow: { position: 'absolute', pointerEvents: 'none' },
  readout: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.text,
  },
}));
