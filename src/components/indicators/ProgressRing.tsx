import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

import { type ProgressProps, useAnimatedProgress } from './useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ProgressProps {
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size = 132,
  strokeWidth = 12,
  color = 'primary',
  children,
  ...progressProps
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { animatedProgress, accessibilityProps } = useAnimatedProgress(progressProps);
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: size / 2, cy: size / 2, r: ringRadius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // A round cap would draw a dot at zero.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}
      {...accessibilityProps}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.inset} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
