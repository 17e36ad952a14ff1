import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { Action } from '../buttons/usePendingPress';
import { SheetStackContext } from './sheetStack';
import { findToastAnchor, SetToastAnchorsContext, type ToastAnchor } from './toastAnchors';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;

interface Toast {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => unknown;
  action?: Action;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

interface ToastViewProps {
  toast: Toast;
  anchors: ToastAnchor[];
  onHide: () => void;
}

function ToastView({ toast, anchors, onHide }: ToastViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const action = toast.onUndo ? { label: t('actions.undo'), onPress: toast.onUndo } : toast.action;
  const anchor = findToastAnchor(anchors, use(SheetStackContext).sheetIds.at(-1), insets.bottom);
  return (
    <KeyboardStickyView
      offset={{ opened: anchor.keyboardOverlap }}
      style={[styles.container, { bottom: anchor.height + spacing.sm }]}
    >
      <Animated.View entering={FadeInDown} style={styles.toast}>
        {/* A tap uncovers the content below. A screen reader needs no such control. */}
        <Pressable accessible={false} onPress={onHide} style={styles.message}>
          <Text weight="medium" color="background">
            {toast.message}
          </Text>
        </Pressable>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          >
            <Text variant="rowTitle" weight="bold" color="primaryTint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [anchors, setAnchors] = useState<ToastAnchor[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const hasAction = Boolean(toast.onUndo ?? toast.action);
    const timeoutId = setTimeout(
      () => setToast(null),
      hasAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <SetToastAnchorsContext value={setAnchors}>{children}</SetToastAnchorsContext>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {toast && <ToastView toast={toast} anchors={anchors} onHide={() => setToast(null)} />}
      </MaxFontScaleContext>
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
