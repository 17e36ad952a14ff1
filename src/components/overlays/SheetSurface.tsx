import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, use, useEffect, useId, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../base/announcements';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SHEET_TOP_MARGIN, SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { SheetIdContext, SheetStackContext } from './sheetStack';
import { useBackHandler } from './useBackHandler';
import { useConfirmDiscard } from './useDiscardGuard';

export const SHEET_ANIMATION_MS = 260;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const FULL_SNAP_POINTS = ['100%'];
/** Without it the sheet takes every drag on Android, and a row of chips cannot scroll sideways. */
const PAN_ACTIVE_OFFSET_Y: [number, number] = [-12, 12];

export interface SheetSurfaceProps extends SheetContentProps {
  /** Asks before a dismissal calls `onClose`. */
  hasUnsavedChanges?: boolean;
  /** Leaves vertical drags to the content, such as a spinner. The handle still drags. */
  isPanDisabled?: boolean;
}

/** Registers an open sheet and returns whether it is the topmost one. */
function useIsTopSheet(sheetId: string, isOpen: boolean): boolean {
  const { sheetIds, setSheetIds } = use(SheetStackContext);

  useEffect(() => {
    if (!isOpen) return;
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, setSheetIds, sheetId]);

  return sheetIds.at(-1) === sheetId;
}

export function SheetSurface({
  hasUnsavedChanges = false,
  isPanDisabled = false,
  onClose,
  ...contentProps
}: SheetSurfaceProps): ReactElement {
  const { isOpen, isFullHeight, title } = contentProps;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const sheetId = useId();
  const isTopSheet = useIsTopSheet(sheetId, isOpen);
  const confirmDiscard = useConfirmDiscard();
  useAnnouncement(isOpen && typeof title === 'string' ? title : undefined);

  async function closeAfterConfirmation(): Promise<void> {
    if (await confirmDiscard()) onClose();
    else sheetRef.current?.snapToIndex(0);
  }

  function requestClose(): void {
    if (!isOpen) return;
    if (hasUnsavedChanges) void closeAfterConfirmation();
    else onClose();
  }

  // The latest handler runs first, so an inner sheet or view takes precedence.
  useBackHandler(isOpen, requestClose);
  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isTopSheet}
      // A flattened view receives no escape gesture, and would remount natively with `aria-hidden`.
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // The default merges the whole content into one accessibility element on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={PAN_ACTIVE_OFFSET_Y}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableBlurKeyboardOnGesture
        enableContentPanningGesture={!isPanDisabled}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose
        keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        snapPoints={isFullHeight ? FULL_SNAP_POINTS : undefined}
        topInset={insets.top + SHEET_TOP_MARGIN}
        onClose={requestClose}
      >
        <SheetIdContext value={sheetId}>
          <SheetContent {...contentProps} onClose={requestClose} />
        </SheetIdContext>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'auto' },
  closing: { pointerEvents: 'none' },
});
