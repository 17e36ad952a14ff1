import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** The part of a card behind one row, for lists whose rows have no common parent to draw it. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFirst ? styles.first : styles.overlap, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  // FlashList keeps an estimated row height that is within a pixel, which would leave a seam.
  overlap: { marginTop: -1, paddingTop: 1 },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
