import { clampNumber } from '@sorrel/domain';
import { useEffect } from 'react';
import type { AccessibilityProps } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme';

export interface ProgressProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
}

/** `withTiming` skips the animation when the system's reduced-motion setting is on. */
export function useAnimatedProgress({ progress, label }: ProgressProps): {
  animatedProgress: SharedValue<number>;
  accessibilityProps: AccessibilityProps;
} {
  const clampedProgress = clampNumber(progress || 0, 0, 1);
  const animatedProgress = useSharedValue(clampedProgress);

  useEffect(() => {
    animatedProgress.set(withTiming(clampedProgress, { duration: ANIMATION_DURATION_MS }));
  }, [animatedProgress, clampedProgress]);

  return {
    animatedProgress,
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(clampedProgress * 100),
    },
  };
}
