import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { SHEET_ANIMATION_MS, SheetSurface, type SheetSurfaceProps } from './SheetSurface';

/**
 * A controlled bottom sheet. Its content is mounted only while it is visible, and is rendered
 * at the root: it receives no React context from the screen. It hides while its screen is covered.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetSurfaceProps): ReactElement | null {
  const sheetId = useId();
  const isVisible = useIsFocused() && isOpen;
  const [presentation, setPresentation] = useState({ key: 0, isVisible, isMounted: isVisible });

  if (isVisible !== presentation.isVisible) {
    // A new key resets the content when the sheet reopens during its closing animation.
    setPresentation({ key: presentation.key + Number(isVisible), isVisible, isMounted: true });
  }

  // A sheet avoids only the keyboard of its own inputs, and would open behind any other.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  const isClosing = presentation.isMounted && !isVisible;
  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(
      () => setPresentation((current) => ({ ...current, isMounted: false })),
      SHEET_ANIMATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  if (!presentation.isMounted) return null;
  return (
    <Portal>
      <SheetSurface key={`${sheetId}-${presentation.key}`} isOpen={isVisible} {...sheetProps} />
    </Portal>
  );
}
