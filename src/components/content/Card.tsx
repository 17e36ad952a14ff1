import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing, type Tone, TONES, useTheme } from '@/theme';

import { Touchable } from '../base/Touchable';

interface CardProps {
  children: ReactNode;
  /** Replaces the surface and border with the tone's tint. */
  tone?: Tone;
  /** Removes the padding and gap, and clips the content to the corners. */
  isFlush?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  isFlush,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = tone && colors[TONES[tone].tint];
  const viewProps = {
    'aria-label': accessibilityLabel,
    style: [
      styles.card,
      isFlush ? styles.flush : styles.padded,
      tint !== undefined && { backgroundColor: tint, borderColor: tint },
      style,
    ],
    children,
  };
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
}));
