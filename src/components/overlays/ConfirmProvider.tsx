import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { Column } from '../base/Stack';
import { Text } from '../base/Text';
import { Button } from '../buttons/Button';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  isOpen: boolean;
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the member confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        // On iOS the keyboard would cover the dialog's buttons.
        Keyboard.dismiss();
        setRequest((previousRequest) => {
          previousRequest?.resolve(false);
          return { ...options, isOpen: true, resolve };
        });
      }),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    if (!request) return;
    request.resolve(isConfirmed);
    // The text stays in state for the fade-out.
    setRequest({ ...request, isOpen: false });
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          visible={request.isOpen}
          onRequestClose={() => closeDialog(false)}
        >
          <ScrollView
            style={styles.scrim}
            contentContainerStyle={[
              styles.centered,
              { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            <View
              role="alertdialog"
              aria-modal={request.isOpen}
              onAccessibilityEscape={() => closeDialog(false)}
              collapsable={false}
              style={styles.dialog}
            >
              <Column gap="sm">
                <Text variant="heading" role="heading">
                  {request.title}
                </Text>
                {request.message !== undefined && (
                  <Text color="textSecondary">{request.message}</Text>
                )}
              </Column>
              <Column gap="sm">
                <Button
                  variant={request.isDestructive ? 'danger' : 'filled'}
                  label={request.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  variant="neutral"
                  label={request.cancelLabel ?? t('actions.cancel')}
                  onPress={() => closeDialog(false)}
                />
              </Column>
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
