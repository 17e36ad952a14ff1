import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** For headers and footers, which do not scroll and would leave no room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.5;

const MIN_LARGE_FONT_SCALE = 1.4;

/** The limit of every `Text` below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns whether the system's text size needs a row of controls to wrap. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
