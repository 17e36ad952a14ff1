import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ErrorInfo, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';
import { StorageReadError } from '@/services/storage/StorageReadError';
import { createStyles } from '@/theme';

import { EmptyState } from './EmptyState';

function CrashFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cause = error instanceof StorageReadError ? 'storage' : 'crash';
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleAlert}
          tone="neutral"
          title={t(`states.${cause}Title`)}
          message={t(`states.${cause}Message`)}
          action={{ label: t('actions.retry'), onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Reports a rendering error and offers to mount `children` again. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();

  function handleError(error: unknown, { componentStack }: ErrorInfo): void {
    // After an error during start-up, the splash screen would otherwise cover the fallback.
    hideSplashScreen();
    if (componentStack) crashReporter.log(componentStack);
    crashReporter.recordError(error);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
