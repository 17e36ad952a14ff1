import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components';
import { useSession } from '@/services/auth/useSession';
import { useIsOnline } from '@/services/network/useIsOnline';
import { AccountProvider, useProfileStatus } from '@/store';
import { useTheme } from '@/theme';

import { RootStack } from './RootStack';
import { type SessionStage, SessionStageContext } from './sessionStage';
import { useDeviceCleanup } from './useDeviceCleanup';

// The splash screen covers the loading of fonts, the session and the account's storage.
void preventAutoHideAsync();

const Navigation = createStaticNavigation(RootStack);

function StageNavigation({ stage }: { stage: SessionStage }): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [scheme, colors],
  );
  return (
    <SessionStageContext value={stage}>
      {/* The key discards the history of the previous stage, shared screens included. */}
      <Navigation key={stage} theme={navigationTheme} onReady={hideSplashScreen} />
    </SessionStageContext>
  );
}

function AccountNavigation(): ReactElement {
  return <StageNavigation stage={useProfileStatus()} />;
}

export function AppNavigation(): ReactElement | null {
  const session = useSession();
  const { t } = useTranslation();
  useDeviceCleanup(session);
  // Every mounted screen has an offline banner, so none of them announces itself.
  useAnnouncement(useIsOnline() ? undefined : t('states.offline'));
  if (session === undefined) return null;
  if (session === null) return <StageNavigation stage="signedOut" />;
  return (
    <AccountProvider key={session.uid} accountId={session.uid}>
      <AccountNavigation />
    </AccountProvider>
  );
}
