import type { LocalDate } from '@sorrel/domain';
import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { getColumnX } from './chartPaths';

/** A drag selects only once it is clearly horizontal, so that the screen still scrolls. */
const DRAG_THRESHOLD = 8;

interface ChartSelection {
  /** -1 when no date is selected. */
  selectedIndex: number;
  gesture: ComposedGesture;
  moveSelection: (direction: 1 | -1) => void;
}

/** A tap or a drag selects the nearest selectable date; a second tap on it clears the selection. */
export function useChartSelection(
  dates: readonly LocalDate[],
  selectableIndexes: readonly number[],
  plotWidth: number,
): ChartSelection {
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const selectedIndex = selectableIndexes.find((index) => dates[index] === selectedDate) ?? -1;

  function findNearestDate(x: number): LocalDate | undefined {
    const getDistance = (index: number): number =>
      Math.abs(getColumnX(index, dates.length, plotWidth) - x);
    const [nearestIndex = -1] = [...selectableIndexes].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    return dates[nearestIndex];
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const date = findNearestDate(x);
      setSelectedDate(date === selectedDate ? undefined : date);
    });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedDate(findNearestDate(x)));

  function moveSelection(direction: 1 | -1): void {
    const nextIndex =
      selectedIndex < 0
        ? selectableIndexes.at(-1)
        : selectableIndexes[selectableIndexes.indexOf(selectedIndex) + direction];
    if (nextIndex !== undefined) setSelectedDate(dates[nextIndex]);
  }

  return { selectedIndex, gesture: Gesture.Race(dragGesture, tapGesture), moveSelection };
}
