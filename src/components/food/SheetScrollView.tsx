import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { useBottomInset } from '../layout/useBottomInset';
import { useFocusedInputScroll } from '../overlays/useFocusedInputScroll';

/** The gutters and bottom clearance of a scrollable in a full-height sheet. */
export function useSheetContentStyle(): ViewStyle {
  return { paddingHorizontal: spacing.gutter, paddingBottom: useBottomInset() + spacing.xxl };
}

export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentStyle = useSheetContentStyle();
  const scrollProps = useFocusedInputScroll();
  return (
    <BottomSheetScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...contentStyle, gap: spacing.md }}
    >
      {children}
    </BottomSheetScrollView>
  );
}
