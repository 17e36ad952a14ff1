import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useLossNotice, useRecordActions, useSyncFaults } from '@/store';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('today');
  const { hasStorageError, isClockWrong, failedCount } = useSyncFaults();
  const lossNotice = useLossNotice();
  const { syncNow } = useRecordActions();

  if (hasStorageError) {
    return (
      <Banner
        tone="warning"
        icon={HardDrive}
        title={t('sync.storageTitle')}
        message={t('sync.storageMessage')}
      />
    );
  }
  if (lossNotice.isVisible) {
    return (
      <Banner
        tone="warning"
        icon={HardDrive}
        title={t('sync.lossTitle')}
        message={t('sync.lossMessage')}
        onDismiss={lossNotice.dismiss}
      />
    );
  }
  if (isClockWrong) {
    return (
      <Banner
        tone="warning"
        icon={CalendarClock}
        title={t('sync.clockTitle')}
        message={t('sync.clockMessage')}
      />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={t('sync.failedMessage', { count: failedCount })}
      action={{ label: t('sync.retry'), onPress: syncNow }}
    />
  );
}
