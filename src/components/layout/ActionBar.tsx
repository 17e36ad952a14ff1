import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { useBottomInset, useIsInTab } from './useBottomInset';

interface ActionBarProps {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

/** In a tab it has no surface of its own, because the tab bar is directly below. */
export function ActionBar({ children, onLayout }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  const isInTab = useIsInTab();
  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, isInTab ? styles.flat : styles.raised, { paddingBottom }]}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  flat: { paddingTop: spacing.sm, backgroundColor: colors.background },
  raised: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 20px -4px ${colors.shadow}`,
  },
}));
