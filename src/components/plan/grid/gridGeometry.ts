import { clampNumber, DAYS_PER_WEEK, MEAL_SLOTS } from '@sorrel/domain';

import { spacing } from '@/theme/metrics';

import { MAX_FONT_SCALE } from '../../base/fontScale';

export const COLUMN_COUNT = MEAL_SLOTS.length;
export const CELL_COUNT = DAYS_PER_WEEK * COLUMN_COUNT;
export const NO_CELL = -1;
export const TILE_HEIGHT = 68;
export const TITLE_LINE_COUNT = 2;
export const CELL_GAP = spacing.sm;

const MIN_COLUMN_WIDTH = 100;
const DAY_LABEL_WIDTH = 50;
const TITLE_LINE_HEIGHT = 16;
const EDGE_ZONE_LENGTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

export interface Point {
  x: number;
  y: number;
}

/** Every cell has the same size, so that a drop target is calculated instead of measured. */
export interface GridMetrics {
  /** Includes the screen gutter. */
  dayColumnWidth: number;
  /** Includes `CELL_GAP`. */
  columnWidth: number;
  rowHeight: number;
}

export function calculateGridMetrics(windowWidth: number, fontScale: number): GridMetrics {
  const textScale = clampNumber(fontScale, 1, MAX_FONT_SCALE);
  const dayColumnWidth = spacing.gutter + DAY_LABEL_WIDTH * textScale;
  const fittedWidth = (windowWidth - dayColumnWidth - spacing.gutter) / COLUMN_COUNT;
  return {
    dayColumnWidth,
    columnWidth: Math.round(Math.max(fittedWidth, MIN_COLUMN_WIDTH * Math.sqrt(textScale))),
    rowHeight: Math.round(
      TILE_HEIGHT + spacing.md + TITLE_LINE_COUNT * TITLE_LINE_HEIGHT * textScale,
    ),
  };
}

/** Returns the centre of a cell in grid coordinates. Cells are indexed day by day. */
export function getCellCenter(cellIndex: number, metrics: GridMetrics): Point {
  'worklet';
  return {
    x: ((cellIndex % COLUMN_COUNT) + 0.5) * metrics.columnWidth,
    y: (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) * metrics.rowHeight,
  };
}

/** Returns `NO_CELL` for a point outside the grid. */
export function findCellIndex({ x, y }: Point, metrics: GridMetrics): number {
  'worklet';
  const columnIndex = Math.floor(x / metrics.columnWidth);
  const cellIndex = Math.floor(y / metrics.rowHeight) * COLUMN_COUNT + columnIndex;
  const isInside =
    columnIndex >= 0 && columnIndex < COLUMN_COUNT && cellIndex >= 0 && cellIndex < CELL_COUNT;
  return isInside ? cellIndex : NO_CELL;
}

/** Returns points per millisecond: 0 in the middle of the viewport, rising towards either edge. */
export function calculateScrollVelocity(position: number, viewportLength: number): number {
  'worklet';
  const startDepth = Math.max(0, EDGE_ZONE_LENGTH - position);
  const endDepth = Math.max(0, position - (viewportLength - EDGE_ZONE_LENGTH));
  const depthFraction = Math.max(-1, Math.min(1, (endDepth - startDepth) / EDGE_ZONE_LENGTH));
  return depthFraction * MAX_SCROLL_POINTS_PER_MS;
}
