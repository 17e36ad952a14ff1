import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

const HANDLE_BAR_HEIGHT = 4;
const HANDLE_MARGIN = 10;
export const SHEET_HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * HANDLE_MARGIN;
/** Between the top safe-area inset and a sheet at its full height. */
export const SHEET_TOP_MARGIN = spacing.md;

// The library's own parts are three untranslated screen reader stops, two of them announced as
// adjustable. These are silent; the sheet's Close button does their job.

export function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[backdropProps.style, styles.backdropContainer]}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[backdropProps.style, styles.backdrop]}
      />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  backdropContainer: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE_BAR_HEIGHT,
    marginVertical: HANDLE_MARGIN,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
}));
