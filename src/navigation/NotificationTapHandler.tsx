import { notificationTargetSchema } from '@sorrel/domain';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useOpenTarget } from './useOpenTarget';

/** Opens the target of every tapped notification, local or remote. */
export function NotificationTapHandler(): null {
  const { push } = useServices();
  const openTarget = useOpenTarget();
  const handleTap = useEffectEvent((data: unknown) => {
    const { data: target } = notificationTargetSchema.safeParse(data);
    if (target) openTarget(target);
  });
  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), [push]);
  return null;
}
