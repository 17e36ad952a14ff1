import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './ConfirmProvider';
import { SheetStackContext } from './sheetStack';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets above `children`, and toasts and dialogs above the sheets. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const sheetStack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <ConfirmProvider>
      <SheetStackContext value={sheetStack}>
        <ToastProvider>
          <PortalProvider>
            <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
              {children}
            </View>
          </PortalProvider>
        </ToastProvider>
      </SheetStackContext>
    </ConfirmProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
