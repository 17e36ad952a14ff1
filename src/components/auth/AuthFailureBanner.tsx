import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';
import type { AuthFailureKey } from './useAuthRequest';

interface AuthFailureBannerProps {
  failure: AuthFailureKey | undefined;
  /** Offered when the connection is the cause. */
  onRetry?: () => void;
}

export function AuthFailureBanner({
  failure,
  onRetry,
}: AuthFailureBannerProps): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  if (failure === undefined) return null;
  const message = t(`failures.${failure}`);
  if (failure !== 'slow' && failure !== 'offline')
    return <Banner tone="warning" message={message} />;
  return (
    <Banner
      icon={failure === 'slow' ? Clock : CloudOff}
      message={message}
      action={onRetry && { label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
