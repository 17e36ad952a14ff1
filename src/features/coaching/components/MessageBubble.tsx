import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '@/components';
import { createStyles, spacing } from '@/theme';

interface MessageBubbleProps {
  isOwn: boolean;
  /** Own text is on the primary colour; everything else is on a card surface. */
  isFilled: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

export function MessageBubble({
  isOwn,
  isFilled,
  accessibilityLabel,
  ...touchableProps
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      disabled={!touchableProps.onPress}
      aria-label={accessibilityLabel}
      style={[styles.bubble, isOwn ? styles.own : styles.peer, isFilled && styles.filled]}
      {...touchableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.sm },
  peer: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.sm },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
