import { useFocusEffect } from '@react-navigation/native';
import { createContext, type Dispatch, type SetStateAction, use, useCallback } from 'react';

import { SheetIdContext } from './sheetStack';

/** A view at the bottom edge of the window that a toast must not cover. */
export interface ToastAnchor {
  /** The sheet that contains the view; `undefined` in a screen. */
  sheetId: string | undefined;
  /** From the bottom edge of the window to the top of the view, with the keyboard closed. */
  height: number;
  /** The part of `height` that stays behind an open keyboard. */
  keyboardOverlap: number;
}

export const SetToastAnchorsContext = createContext<Dispatch<SetStateAction<ToastAnchor[]>>>(
  () => undefined,
);

/** Keeps toasts above the calling view while its screen is focused. A `height` of 0 does nothing. */
export function useToastAnchor(height: number, keyboardOverlap = 0): void {
  const setAnchors = use(SetToastAnchorsContext);
  const sheetId = use(SheetIdContext);
  useFocusEffect(
    useCallback(() => {
      if (height === 0) return;
      const anchor = { sheetId, height, keyboardOverlap };
      setAnchors((anchors) => [...anchors, anchor]);
      return () => setAnchors((anchors) => anchors.filter((other) => other !== anchor));
    }, [height, keyboardOverlap, setAnchors, sheetId]),
  );
}

/** Returns the highest anchor of the topmost sheet or, without one, of the focused screen. */
export function findToastAnchor(
  anchors: ToastAnchor[],
  topSheetId: string | undefined,
  bottomInset: number,
): ToastAnchor {
  return anchors
    .filter((anchor) => anchor.sheetId === topSheetId)
    .reduce((highest, anchor) => (anchor.height > highest.height ? anchor : highest), {
      sheetId: topSheetId,
      height: bottomInset,
      keyboardOverlap: bottomInset,
    });
}
