import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { Action } from '../buttons/usePendingPress';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar's add button and a one-button action bar. */
const BOTTOM_CLEARANCE = 92;
/** Clears an action bar that rests on the tab bar. */
const TAB_FOOTER_CLEARANCE = BOTTOM_CLEARANCE + sizes.control + spacing.lg;

interface Toast {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => unknown;
  action?: Action;
  /** Raises the toast, so that it does not cover the footer of a tab screen. */
  isAboveTabFooter?: boolean;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const action = toast.onUndo ? { label: t('actions.undo'), onPress: toast.onUndo } : toast.action;
  const clearance = toast.isAboveTabFooter ? TAB_FOOTER_CLEARANCE : BOTTOM_CLEARANCE;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + clearance }]}
    >
      <Animated.View entering={FadeInDown} style={styles.toast}>
        <Text weight="medium" color="background" style={styles.message}>
          {toast.message}
        </Text>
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
      {children}
      {toast && <ToastView toast={toast} onHide={() => setToast(null)} />}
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
