import type { LocalDate } from '@sorrel/domain';
import { scaleLinear } from 'd3-scale';
import { curveStep, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

import { ChartFrame } from './ChartFrame';
import { createBarPath, getColumnX } from './chartPaths';

const HEIGHT = 84;
const TOP_PADDING = 4;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 22;
const BAR_WIDTH_FRACTION = 0.66;
const CORNER_RADIUS = 6;
const STACKED_CORNER_RADIUS = 2;
const EARLIER_BAR_OPACITY = 0.6;

interface BarChartProps<Day> {
  days: readonly Day[];
  /** One colour for each stacked segment, from the bottom. */
  segmentColors: readonly ColorName[];
  /** Returns `undefined` for an unlogged day, which is drawn as a gap rather than as zero. */
  getSegments: (day: Day) => readonly number[] | undefined;
  getTarget?: (day: Day) => number;
  formatValue: (day: Day) => string;
  /** Drawn in full colour when the bars have one segment. */
  currentDate: LocalDate;
  summary: string;
  emptyMessage?: string;
}

function sumValues(values: readonly number[] = []): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function BarChart<Day extends { date: LocalDate }>({
  days,
  segmentColors,
  getSegments,
  getTarget,
  formatValue,
  currentDate,
  ...frameProps
}: BarChartProps<Day>): ReactElement {
  const { colors } = useTheme();
  const bars = days.map((day, index) => ({ date: day.date, index, segments: getSegments(day) }));
  const loggedBars = bars.filter(({ segments }) => segments);
  const targets = getTarget && loggedBars.length > 0 ? days.map(getTarget) : [];
  const maxValue = Math.max(1, ...targets, ...bars.map(({ segments }) => sumValues(segments)));
  const getY = scaleLinear([0, maxValue], [HEIGHT, TOP_PADDING]);
  const isStacked = segmentColors.length > 1;

  function renderPlot(plotWidth: number): ReactElement {
    const getX = (index: number): number => getColumnX(index, days.length, plotWidth);
    const barWidth = Math.min(MAX_BAR_WIDTH, (plotWidth / days.length) * BAR_WIDTH_FRACTION);

    const createSegmentsPath = (selectedBars: typeof bars, segmentIndex: number): string =>
      selectedBars
        .map(({ index, segments = [] }) => {
          const bottomY = getY(sumValues(segments.slice(0, segmentIndex)));
          const valueHeight = HEIGHT - getY(segments[segmentIndex] ?? 0);
          const height = Math.max(valueHeight, segmentIndex === 0 ? MIN_BAR_HEIGHT : 0);
          const cornerRadius = isStacked ? STACKED_CORNER_RADIUS : CORNER_RADIUS;
          const topCenter = { x: getX(index), y: bottomY - height };
          return createBarPath(topCenter, barWidth, height, cornerRadius);
        })
        .join('');
    const unloggedBars = bars.filter(({ segments }) => !segments);
    const emphasizedBars = loggedBars.filter(({ date }) => isStacked || date === currentDate);
    const otherBars = loggedBars.filter((bar) => !emphasizedBars.includes(bar));
    const targetPath = line().curve(curveStep)(
      targets.map((target, index) => [getX(index), getY(target)]),
    );

    return (
      <>
        <Path d={createSegmentsPath(unloggedBars, 0)} fill={colors.inset} />
        {segmentColors.flatMap((color, segmentIndex) => [
          <Path
            key={color}
            d={createSegmentsPath(emphasizedBars, segmentIndex)}
            fill={colors[color]}
          />,
          <Path
            key={`${color}-other`}
            d={createSegmentsPath(otherBars, segmentIndex)}
            fill={colors[color]}
            opacity={EARLIER_BAR_OPACITY}
          />,
        ])}
        {targetPath && (
          <Path d={targetPath} fill="none" stroke={colors.textSecondary} strokeDasharray={[4, 4]} />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      dates={days.map(({ date }) => date)}
      height={HEIGHT}
      selectableIndexes={loggedBars.map(({ index }) => index)}
      formatValue={(index) => (days[index] ? formatValue(days[index]) : '')}
      renderPlot={renderPlot}
    />
  );
}
