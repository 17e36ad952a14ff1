import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';
import { useContactSupport } from '../feedback/useContactSupport';
import { useIsSuspended } from './useIsSuspended';

/** Renders nothing for an active account. */
export function SuspensionBanner(): ReactElement | null {
  const { t } = useTranslation('safety');
  const supportAction = useContactSupport();
  if (!useIsSuspended()) return null;
  return (
    <Banner
      tone="warning"
      icon={Ban}
      title={t('suspension.title')}
      message={t('suspension.message')}
      action={supportAction}
    />
  );
}
