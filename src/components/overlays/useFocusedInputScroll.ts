import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, type ScrollViewProps, TextInput, type View } from 'react-native';

import { sizes } from '@/theme';

interface FocusedInputScrollProps extends Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref: RefObject<BottomSheetScrollViewMethods | null>;
  innerViewRef: RefObject<View>;
}

/**
 * Returns props for a `BottomSheetScrollView` that keep its focused input visible. The sheet shrinks
 * the scroll view to clear the keyboard, but does not scroll it. `footerHeight` is the height of a
 * footer that overlays the scroll view.
 */
export function useFocusedInputScroll(footerHeight = 0): FocusedInputScrollProps {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        // The margin keeps the field's error message visible.
        const minOffset = top + height + sizes.touchTarget + footerHeight - viewport.height;
        if (viewport.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
      // The measurement fails for an input outside this scroll view.
      () => undefined,
    );
  }

  // The sheet resizes before this event on iOS, and after it on Android.
  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    // React Native declares this prop without null.
    innerViewRef: contentRef as RefObject<View>,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      if (Keyboard.isVisible()) scrollToFocusedInput();
    },
  };
}
