import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/services/network/useIsOnline';

import type { PressHandler } from '../buttons/usePendingPress';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Partial<
  Pick<EmptyStateProps, 'title' | 'message' | 'secondaryAction'>
> {
  onRetry: PressHandler;
}

/** A failed load. The default text names the connection as the cause while offline. */
export function ErrorState({
  title,
  message,
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CloudAlert : CloudOff}
      tone="neutral"
      title={title ?? t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
      message={message ?? t(isOnline ? 'states.errorMessage' : 'states.offlineMessage')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
