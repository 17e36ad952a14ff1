import { useFocusEffect } from '@react-navigation/native';
import { notificationTargetSchema } from '@sorrel/domain';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Asks to allow pushes when a chat can receive messages, and hides its own while it is open. */
export function useChatNotifications(threadId: string, canReceive: boolean): void {
  const { push, crashReporter } = useServices();

  useEffect(() => {
    if (!canReceive) return;
    push
      .getPermission()
      .then((permission) => (permission === 'undetermined' ? push.requestPermission() : permission))
      .catch((error: unknown) => crashReporter.recordError(error));
  }, [canReceive, push, crashReporter]);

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
