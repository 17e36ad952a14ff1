import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useToast } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useSignOut, useUnsyncedChangeCount } from '@/store';

export function SignOutButton({ unsentItemCount }: { unsentItemCount: number }): ReactElement {
  const { t } = useTranslation('settings');
  const { crashReporter } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedChangeCount() + unsentItemCount;

  function confirmSignOut(): Promise<boolean> {
    const cancelLabel = t('signOut.cancel');
    if (unsyncedCount === 0) {
      return confirm({
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
        cancelLabel,
      });
    }
    return confirm({
      title: t('signOut.unsyncedTitle', { count: unsyncedCount }),
      message: t('signOut.unsyncedMessage'),
      confirmLabel: t('signOut.confirm'),
      cancelLabel,
      isDestructive: true,
    });
  }

  async function handlePress(): Promise<void> {
    if (!(await confirmSignOut())) return;
    try {
      await signOut();
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ message: t('signOut.failed') });
    }
  }

  return (
    <Button variant="neutral" icon={LogOut} label={t('signOut.action')} onPress={handlePress} />
  );
}
