import { notificationTargetSchema } from '@sorrel/domain';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '@/services/ServicesContext';
import { serverApi } from '@/store';

/** The cached data that is out of date when a notification for that screen arrives. */
const TAGS_BY_SCREEN: Partial<Record<string, string[]>> = {
  Chat: ['Threads', 'Clients', 'AssignedPlans'],
  ClassDetail: ['Class'],
  CoachApplication: ['AccountStatus', 'CoachAccount'],
  CoachConsole: ['AccountStatus', 'CoachAccount'],
  Subscriptions: ['Threads', 'AssignedPlans'],
};

const { invalidateTags } = serverApi.enhanceEndpoints<string>({}).util;

/** Updates unread counts, roles and classes when a notification arrives in the open app. */
export function usePushRefresh(): void {
  const { push } = useServices();
  const dispatch = useDispatch();

  useEffect(
    () =>
      push.subscribeToDeliveries((data) => {
        const screen = notificationTargetSchema.safeParse(data).data?.screen ?? '';
        dispatch(
          invalidateTags(['Notices', 'UnreadNoticeCount', ...(TAGS_BY_SCREEN[screen] ?? [])]),
        );
      }),
    [push, dispatch],
  );
}
