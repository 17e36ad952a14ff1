import { type ReactElement, type ReactNode, use, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { SheetIdContext } from '../overlays/sheetStack';
import { useToastAnchor } from '../overlays/toastAnchors';
import { useBottomInset, useIsInTab } from './useBottomInset';

interface ActionBarProps {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

/** In a tab it has no surface of its own, because the tab bar is directly below. */
export function ActionBar({ children, onLayout }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = bottomInset + spacing.md;
  const isInTab = useIsInTab();
  const [height, setHeight] = useState(0);
  // A screen lets the keyboard cover the bar's bottom inset; a sheet raises the whole bar.
  useToastAnchor(height, use(SheetIdContext) === undefined ? bottomInset : 0);
  return (
    <View
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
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
