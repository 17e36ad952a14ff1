import { useFocusEffect } from '@react-navigation/native';
import { notificationTargetSchema } from '@sorrel/domain';
import { useCallback, useEffect } from 'react';

import { requestPermissionOnce } from '@/services/push/requestPermissionOnce';
import { useServices } from '@/services/ServicesContext';

/** Asks to allow pushes when a chat can receive messages, and hides its own while it is open. */
export function useChatNotifications(threadId: string, canReceive: boolean): void {
  const { push } = useServices();

  useEffect(() => {
    if (canReceive) void requestPermissionOnce(push);
  }, [canReceive, push]);

  useFocusEffect(
    useCallback(
      () =>
        push.hideInForeground(
          (data) => notificationTargetSchema.safeParse(data).data?.params?.threadId === threadId,
        ),
      [push, threadId],
    ),
  );
}
