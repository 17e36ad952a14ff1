import type { StaticScreenProps } from '@react-navigation/native';
import { isClassOpen } from '@sorrel/domain';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  EmptyState,
  formatFailure,
  QueryPlaceholder,
  Screen,
  useFailureAction,
} from '@/components';
import { getApiFailure } from '@/store';

import { classesApi, useEnterClassRoomQuery } from '../classesApi';
import { ClassRoom } from '../components/ClassRoom';

const POLL_INTERVAL_MS = 3000;

export function ClassRoomScreen({ route }: StaticScreenProps<{ classId: string }>): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const getFailureAction = useFailureAction();
  const dispatch = useDispatch();
  const [isPolling, setIsPolling] = useState(true);
  const query = useEnterClassRoomQuery(route.params, {
    pollingInterval: isPolling ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { currentData: room, error } = query;
  const isRefused = error !== undefined && getApiFailure(error).kind === 'final';
  const shouldPoll = !isRefused && (!room || isClassOpen(room.liveClass.status));
  if (shouldPoll !== isPolling) setIsPolling(shouldPoll);

  // The screens below this one still show the status that the class had on entering.
  const status = room?.liveClass.status;
  useEffect(() => {
    if (status) dispatch(classesApi.util.invalidateTags(['Class']));
  }, [status, dispatch]);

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
