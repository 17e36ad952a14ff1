import type { StaticScreenProps } from '@react-navigation/native';
import { isClassOpen } from '@sorrel/domain';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  formatFailure,
  QueryPlaceholder,
  Screen,
  useFailureAction,
} from '@/components';
import { getApiFailure } from '@/store';

import { useEnterClassRoomQuery } from '../classesApi';
import { ClassRoom } from '../components/ClassRoom';

const POLL_INTERVAL_MS = 3000;

export function ClassRoomScreen({ route }: StaticScreenProps<{ classId: string }>): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const getFailureAction = useFailureAction();
  const [isPolling, setIsPolling] = useState(true);
  const query = useEnterClassRoomQuery(route.params, {
    pollingInterval: isPolling ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { currentData: room, error } = query;
  const isRefused = error !== undefined && getApiFailure(error).kind === 'final';
  const shouldPoll = !isRefused && (!room || isClassOpen(room.liveClass.status));
  if (shouldPoll !== isPolling) setIsPolling(shouldPoll);

  if (room && !isRefused) return <ClassRoom {...room} isStale={error !== undefined} />;
  return (
    <Screen title={t('detail.title')}>
      {isRefused ? (
        <EmptyState
          icon={DoorClosed}
          tone="neutral"
          title={t('room.refusedTitle')}
          message={formatFailure(error)}
          action={
            getFailureAction(error) ?? { label: t('common:actions.retry'), onPress: query.refetch }
          }
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
