import { toLocalDate } from '@sorrel/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { useCurrentDate, useRecordActions, useSyncStatus, useUnsyncedChangeCount } from '@/store';

const APPEARANCE_BY_STATE = {
  storageError: { icon: CloudAlert, tone: 'warning' },
  syncing: { icon: CloudUpload, tone: 'water' },
  offline: { icon: CloudOff, tone: 'neutral' },
  error: { icon: CloudAlert, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'primary' },
} as const;

function getSyncState(status: ReturnType<typeof useSyncStatus>): keyof typeof APPEARANCE_BY_STATE {
  if (status.hasStorageError) return 'storageError';
  if (status.phase !== 'idle') return status.phase;
  if (status.failedCount > 0) return 'error';
  return status.pendingCount > 0 ? 'syncing' : 'synced';
}

export function SyncRow(): ReactElement {
  const { t } = useTranslation('account');
  const { syncNow } = useRecordActions();
  const currentDate = useCurrentDate();
  const status = useSyncStatus();
  const unsyncedCount = useUnsyncedChangeCount();
  const state = getSyncState(status);

  function getSubtitle(): string | undefined {
    const { lastSyncedAt } = status;
    if (state === 'storageError') return t('sync.freeSpace');
    if (unsyncedCount > 0) return t('sync.unsynced', { count: unsyncedCount });
    if (lastSyncedAt === null) return undefined;
    const date = formatRelativeDate(toLocalDate(lastSyncedAt), currentDate);
    return t('sync.lastSynced', { date, time: formatTime(lastSyncedAt) });
  }

  return (
    <ListRow
      {...APPEARANCE_BY_STATE[state]}
      title={t(`sync.states.${state}`)}
      subtitle={getSubtitle()}
      trailing={<IconButton icon={RefreshCw} label={t('sync.action')} onPress={syncNow} />}
    />
  );
}
