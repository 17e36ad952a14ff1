import {
  calculateWeightTrend,
  convertFromKg,
  convertToKg,
  type LocalDate,
  type WeightReading,
  type WeightUnit,
} from '@sorrel/domain';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { formatNumber, formatWeight } from '@/locales/format';
import { useTheme } from '@/theme';

import { Text } from '../base/Text';
import { ChartFrame } from './ChartFrame';
import { createDotPath, getColumnX } from './chartPaths';
import { calculateWeightDomain } from './weightDomain';

const HEIGHT = 128;
/** Keeps the end marker and the outermost axis labels inside the drawing. */
const PADDING = 6;
const MAX_GRID_LINE_COUNT = 4;
const READING_RADIUS = 2.2;
const END_MARKER_RADIUS = 5;
const GOAL_LABEL_HEIGHT = 18;
const GOAL_LABEL_GAP = 2;

interface WeightChartProps {
  /** The consecutive dates of the horizontal axis. */
  dates: readonly LocalDate[];
  /** In date order. Readings before the first date are not drawn, but they steady the trend. */
  readings: readonly WeightReading[];
  unit: WeightUnit;
  goalKg?: number;
}

export function WeightChart({ dates, readings, unit, goalKg }: WeightChartProps): ReactElement {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const gradientId = useId();
  const [visibleReadings = [], trendPoints = []] = useMemo(
    () =>
      [readings, calculateWeightTrend(readings).points].map((points) =>
        points
          .map(({ date, kg }) => ({ index: dates.indexOf(date), kg }))
          .filter(({ index }) => index >= 0),
      ),
    [dates, readings],
  );

  // A reading without a trend point is an outlier: it is pinned to the edge and sets no scale.
  const findTrendKg = (index: number): number | undefined =>
    trendPoints.find((point) => point.index === index)?.kg;
  const scaledPoints = visibleReadings.filter(
    ({ index }) => trendPoints.length === 0 || findTrendKg(index) !== undefined,
  );
  const weightsKg = [...scaledPoints, ...trendPoints].map(({ kg }) => kg);
  const isEmpty = weightsKg.length === 0;
  const [minKg, maxKg] = calculateWeightDomain(isEmpty ? [0] : weightsKg, goalKg);
  const getY = scaleLinear([minKg, maxKg], [HEIGHT - PADDING, PADDING]).clamp(true);
  const gridLines = scaleLinear([convertFromKg(minKg, unit), convertFromKg(maxKg, unit)], [0, 1])
    .ticks(MAX_GRID_LINE_COUNT)
    // d3 treats the count as a hint, and can return half as many again.
    .filter((_, index, ticks) => ticks.length <= MAX_GRID_LINE_COUNT || index % 2 === 0)
    .map((weight) => ({
      y: getY(convertToKg(weight, unit)),
      label: isEmpty ? '' : formatNumber(weight, 1),
    }));
  const isGoalVisible = goalKg !== undefined && goalKg >= minKg && goalKg <= maxKg;

  function formatValue(index: number): string {
    const weight = formatWeight(
      visibleReadings.find((point) => point.index === index)?.kg ?? 0,
      unit,
    );
    const trendKg = findTrendKg(index);
    return trendKg ? t('weight.readout', { weight, trend: formatWeight(trendKg, unit) }) : weight;
  }

  function renderGoalLabel(weightKg: number): ReactElement {
    const offChartKey = weightKg < minKg ? 'weight.goalBelow' : 'weight.goalAbove';
    const goalY = getY(weightKg);
    // The label takes the side of its line that the start of the trend leaves free.
    const isTrendAbove = (trendPoints[0]?.kg ?? weightKg) > weightKg;
    const isBelowLine = isTrendAbove
      ? goalY + GOAL_LABEL_HEIGHT <= HEIGHT
      : goalY < GOAL_LABEL_HEIGHT;
    const top = isBelowLine ? goalY + GOAL_LABEL_GAP : goalY - GOAL_LABEL_HEIGHT;
    return (
      <Text
        variant="caption"
        color="accent"
        maxFontSizeMultiplier={1}
        style={[styles.goalLabel, { top }]}
      >
        {t(isGoalVisible ? 'weight.goal' : offChartKey, { weight: formatWeight(weightKg, unit) })}
      </Text>
    );
  }

  function renderPlot(plotWidth: number): ReactElement {
    const getX = (index: number): number =>
      Math.min(getColumnX(index, dates.length, plotWidth), plotWidth - PADDING);
    const coordinates = trendPoints.map(({ index, kg }): [number, number] => [
      getX(index),
      getY(kg),
    ]);
    const [endX, endY] = coordinates.at(-1) ?? [];
    const readingsPath = visibleReadings
      .map(({ index, kg }) => createDotPath({ x: getX(index), y: getY(kg) }, READING_RADIUS))
      .join('');
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={
            area()
              .y0(HEIGHT)
              .y1(([, y]) => y)
              .curve(curveMonotoneX)(coordinates) ?? ''
          }
          fill={`url(#${gradientId})`}
        />
        {isGoalVisible && (
          <Line
            x2={plotWidth}
            y1={getY(goalKg)}
            y2={getY(goalKg)}
            stroke={colors.accent}
            strokeDasharray={[4, 4]}
          />
        )}
        <Path d={readingsPath} fill={colors.borderStrong} />
        <Path
          d={line().curve(curveMonotoneX)(coordinates) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {endX !== undefined && (
          <Circle
            cx={endX}
            cy={endY}
            r={END_MARKER_RADIUS}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      dates={dates}
      height={HEIGHT}
      summary={t('weight.summary', {
        count: visibleReadings.length,
        first: formatWeight(visibleReadings[0]?.kg ?? 0, unit),
        last: formatWeight(visibleReadings.at(-1)?.kg ?? 0, unit),
      })}
      selectableIndexes={visibleReadings.map(({ index }) => index)}
      formatValue={formatValue}
      gridLines={gridLines}
      emptyMessage={t('weight.empty')}
      overlay={!isEmpty && goalKg !== undefined && renderGoalLabel(goalKg)}
      renderPlot={renderPlot}
    />
  );
}

const styles = StyleSheet.create({ goalLabel: { position: 'absolute', left: 0 } });
