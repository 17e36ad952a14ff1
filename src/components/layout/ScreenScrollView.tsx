import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/theme';

import { useBottomInset } from './useBottomInset';

/** Returns the padding of scrolling screen content: gutters and bottom clearance. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + spacing.xxl,
  };
}

export function ScreenScrollView({
  bottomOffset = 0,
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      // The margin keeps the focused field's error message visible.
      bottomOffset={bottomOffset + sizes.touchTarget}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
