import type { ScrollViewProps } from 'react-native';
import Animated, {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { calculateScrollVelocity } from './gridGeometry';

export interface ScrollAxis {
  offset: SharedValue<number>;
  /** A worklet that scrolls for one frame while `position` is near an edge of the viewport. */
  scrollNearEdge: (position: number, elapsedMs: number) => void;
  /** Scrolls without an animation. */
  jumpTo: (position: number) => void;
  scrollViewProps: ScrollViewProps & { ref: AnimatedRef<Animated.ScrollView> };
}

/** Tracks and drives one scroll view on the UI thread. */
export function useScrollAxis(axis: 'x' | 'y'): ScrollAxis {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const viewportLength = useSharedValue(0);
  const contentLength = useSharedValue(0);
  const isHorizontal = axis === 'x';
  const onScroll = useAnimatedScrollHandler((event) => {
    offset.set(event.contentOffset[axis]);
  });

  function scrollNearEdge(position: number, elapsedMs: number): void {
    'worklet';
    const distance = calculateScrollVelocity(position, viewportLength.get()) * elapsedMs;
    const maxOffset = Math.max(0, contentLength.get() - viewportLength.get());
    const nextOffset = Math.min(maxOffset, Math.max(0, offset.get() + distance));
    if (nextOffset === offset.get()) return;
    offset.set(nextOffset);
    scrollTo(ref, isHorizontal ? nextOffset : 0, isHorizontal ? 0 : nextOffset, false);
  }

  return {
    offset,
    scrollNearEdge,
    jumpTo: (position) => ref.current?.scrollTo({ [axis]: position, animated: false }),
    scrollViewProps: {
      ref,
      horizontal: isHorizontal,
      onScroll,
      onLayout: ({ nativeEvent: { layout } }) =>
        viewportLength.set(isHorizontal ? layout.width : layout.height),
      onContentSizeChange: (width, height) => contentLength.set(isHorizontal ? width : height),
    },
  };
}
