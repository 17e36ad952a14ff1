import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic, playSelectionHaptic } from '@/components';

import {
  findCellIndex,
  getCellCenter,
  type GridMetrics,
  NO_CELL,
  type Point,
} from './gridGeometry';
import type { ScrollAxis } from './useScrollAxis';

const DRAG_DELAY_MS = 250;
/** A meal that is lifted near an edge does not scroll the grid until it has moved this far. */
const AUTO_SCROLL_MIN_DISTANCE = 16;

interface MealDragOptions {
  metrics: GridMetrics;
  /** The height of the scrolled content above the first row. */
  gridTop: number;
  horizontalAxis: ScrollAxis;
  verticalAxis: ScrollAxis;
  onDrop: (sourceIndex: number, targetIndex: number) => void;
}

interface MealDrag {
  /** `NO_CELL` while no meal is dragged. */
  sourceIndex: number;
  targetIndex: SharedValue<number>;
  /** The centre of the dragged meal, relative to the visible area right of the day column. */
  center: SharedValue<Point>;
  createGesture: (cellIndex: number) => PanGesture;
  /** True until the release that ends a drag has been dispatched, which is not a press. */
  isDragging: () => boolean;
}

export function useMealDrag({
  metrics,
  gridTop,
  horizontalAxis,
  verticalAxis,
  onDrop,
}: MealDragOptions): MealDrag {
  const { offset: offsetX, scrollNearEdge: scrollHorizontally } = horizontalAxis;
  const { offset: offsetY, scrollNearEdge: scrollVertically } = verticalAxis;
  const [sourceIndex, setSourceIndex] = useState(NO_CELL);
  const isDraggingRef = useRef(false);
  // Owns the drag on the UI thread, so that a second finger cannot start another one.
  const activeIndex = useSharedValue(NO_CELL);
  const targetIndex = useSharedValue(NO_CELL);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const center = useSharedValue<Point>({ x: 0, y: 0 });

  function updateTarget(): void {
    'worklet';
    const { x, y } = center.get();
    const cellIndex = findCellIndex(
      { x: x + offsetX.get(), y: y + offsetY.get() - gridTop },
      metrics,
    );
    if (cellIndex === targetIndex.get()) return;
    targetIndex.set(cellIndex);
    if (cellIndex !== NO_CELL) scheduleOnRN(playSelectionHaptic);
  }

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, y } = center.get();
    const distance = Math.hypot(x - origin.get().x, y - origin.get().y);
    if (activeIndex.get() === NO_CELL || distance < AUTO_SCROLL_MIN_DISTANCE) return;
    scrollHorizontally(x, timeSincePreviousFrame ?? 0);
    scrollVertically(y, timeSincePreviousFrame ?? 0);
    updateTarget();
  }, false);
  useEffect(() => autoScroll.setActive(sourceIndex !== NO_CELL), [autoScroll, sourceIndex]);

  function startDrag(cellIndex: number): void {
    playImpactHaptic();
    isDraggingRef.current = true;
    setSourceIndex(cellIndex);
  }

  function finishDrag(cellIndex: number, dropIndex: number): void {
    setTimeout(() => (isDraggingRef.current = false), 0);
    setSourceIndex(NO_CELL);
    if (dropIndex !== NO_CELL && dropIndex !== cellIndex) onDrop(cellIndex, dropIndex);
  }

  function createGesture(cellIndex: number): PanGesture {
    return Gesture.Pan()
      .withTestId(`meal-drag-${cellIndex}`)
      .activateAfterLongPress(DRAG_DELAY_MS)
      .onStart(() => {
        if (activeIndex.get() !== NO_CELL) return;
        const { x, y } = getCellCenter(cellIndex, metrics);
        const startPoint = { x: x - offsetX.get(), y: y - offsetY.get() + gridTop };
        origin.set(startPoint);
        center.set(startPoint);
        activeIndex.set(cellIndex);
        targetIndex.set(cellIndex);
        scheduleOnRN(startDrag, cellIndex);
      })
      .onUpdate(({ translationX, translationY }) => {
        if (activeIndex.get() !== cellIndex) return;
        center.set({ x: origin.get().x + translationX, y: origin.get().y + translationY });
        updateTarget();
      })
      .onEnd((_event, isSuccessful) => {
        if (activeIndex.get() !== cellIndex) return;
        scheduleOnRN(finishDrag, cellIndex, isSuccessful ? targetIndex.get() : NO_CELL);
        activeIndex.set(NO_CELL);
        targetIndex.set(NO_CELL);
      });
  }

  return {
    sourceIndex,
    targetIndex,
    center,
    createGesture,
    isDragging: () => isDraggingRef.current,
  };
}
