import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type ColorName, createStyles, radius, useTheme } from '@/theme';

import { type ProgressProps, useAnimatedProgress } from './useAnimatedProgress';

interface ProgressBarProps extends ProgressProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  color = 'primary',
  style,
  ...progressProps
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { animatedProgress, accessibilityProps } = useAnimatedProgress(progressProps);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View style={[styles.track, style]} {...accessibilityProps}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
