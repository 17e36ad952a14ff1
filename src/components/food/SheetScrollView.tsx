import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { useBottomInset } from '../layout/useBottomInset';
import { useFocusedInputScroll } from '../overlays/useFocusedInputScroll';

/** The gutters and bottom clearance of a scrollable in a full-height sheet. */
export function useSheetContentStyle(): ViewStyle {
  return { paddingHorizontal: spacing.gutter, paddingBottom: useBottomInset() + spacing.xxl };
}

interface SheetScrollViewProps {
  /** The search text behind `children`. A change scrolls to the top, where the best match is. */
  query?: string;
  children: ReactNode;
}

export function SheetScrollView({ query, children }: SheetScrollViewProps): ReactElement {
  const contentStyle = useSheetContentStyle();
  const { ref: scrollViewRef, ...scrollProps } = useFocusedInputScroll();
  useEffect(() => {
    if (query !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query, scrollViewRef]);
  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...contentStyle, gap: spacing.md }}
    >
      {children}
    </BottomSheetScrollView>
  );
}
