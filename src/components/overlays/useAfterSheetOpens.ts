import { useEffect, useEffectEvent } from 'react';

import { SHEET_ANIMATION_MS } from './SheetSurface';

/** For sheet content that focuses a field: `autoFocus` would act while it is still off screen. */
export function useAfterSheetOpens(callback: () => void): void {
  const handleOpened = useEffectEvent(callback);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleOpened(), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
