import { StackActions, useNavigation } from '@react-navigation/native';
import type { CoachAccount } from '@sorrel/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryPlaceholder, Screen } from '@/components';

import { useGetCoachAccountQuery } from '../coachConsoleApi';
import { ApplicationForm } from '../components/ApplicationForm';

function ApplicationStatus({ account }: { account: CoachAccount }): ReactElement {
  const { t } = useTranslation('coachConsole');
  const navigation = useNavigation();
  if (account.status === 'approved') {
    const openConsole = (): void => navigation.dispatch(StackActions.replace('CoachConsole'));
    return (
      <EmptyState
        icon={BadgeCheck}
        title={t('application.approvedTitle')}
        message={t('application.approvedMessage')}
        action={{ label: t('application.openConsole'), onPress: openConsole }}
      />
    );
  }
  if (account.status === 'suspended') {
    return (
      <EmptyState
        icon={CirclePause}
        tone="warning"
        title={t('application.suspendedTitle')}
        message={t('application.suspendedMessage', { reason: account.decisionReason ?? '' })}
      />
    );
  }
  return (
    <EmptyState
      icon={Hourglass}
      title={t('application.pendingTitle')}
      message={t('application.pendingMessage')}
    />
  );
}

export function CoachApplicationScreen(): ReactElement {
  const { t } = useTranslation('coachConsole');
  const query = useGetCoachAccountQuery(undefined, { refetchOnMountOrArgChange: true });
  const account = query.data;
  if (account === null || account?.status === 'declined')
    return <ApplicationForm declined={account} />;
  return (
    <Screen title={t('application.settingsTitle')}>
      {account ? <ApplicationStatus account={account} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
