import '@/locales/i18n';

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppErrorBoundary } from '@/components/feedback/AppErrorBoundary';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { AppServices } from '@/services/AppServices';
import {
  nativeComponents,
  type PlatformComponents,
  PlatformComponentsContext,
} from '@/services/PlatformComponents';
import { ServicesContext } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  services: AppServices;
  platformComponents?: PlatformComponents;
}

export function App({ services, platformComponents = nativeComponents }: AppProps): ReactElement {
  const { SafeAreaProvider } = platformComponents;
  return (
    <ServicesContext value={services}>
      <PlatformComponentsContext value={platformComponents}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <AppErrorBoundary>
                  <AppNavigation />
                </AppErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PlatformComponentsContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
