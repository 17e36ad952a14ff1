import {
  getJoinOpensAt,
  JOIN_LEAD_MINUTES,
  type LiveClass,
  type NotificationTarget,
} from '@sorrel/domain';
import { useEffect, useRef } from 'react';

import { i18n } from '@/locales/i18n';
import type { AppServices } from '@/services/AppServices';
import { useServices } from '@/services/ServicesContext';

import { useListGoingClassesQuery } from '../classesApi';

const ID_PREFIX = 'class:';
/** iOS keeps 64 pending notifications, and the member's own reminders use up to 48. */
const MAX_REMINDER_COUNT = 10;

async function replaceReminders(
  { push, clock }: AppServices,
  classes: readonly LiveClass[],
  isObsolete: () => boolean,
): Promise<void> {
  await push.cancel(ID_PREFIX);
  if ((await push.getPermission()) !== 'granted') return;
  const upcomingClasses = classes.filter((liveClass) => getJoinOpensAt(liveClass) > clock.now());
  for (const liveClass of upcomingClasses.slice(0, MAX_REMINDER_COUNT)) {
    if (isObsolete()) return;
    const { id, title, coachName } = liveClass;
    await push.send({
      id: `${ID_PREFIX}${id}`,
      title: i18n.t('classes:reminder.title', { title, minutes: JOIN_LEAD_MINUTES }),
      body: i18n.t('classes:reminder.body', { coachName }),
      data: { screen: 'ClassDetail', params: { classId: id } } satisfies NotificationTarget,
      trigger: { type: 'once', timestamp: getJoinOpensAt(liveClass) },
    });
  }
}

/** Keeps one local reminder for each class in which the member has saved a spot. */
export function useClassReminders(): void {
  const services = useServices();
  const { data: classes, fulfilledTimeStamp } = useListGoingClassesQuery();
  // Replacements run in sequence, so that an older one cannot schedule after a newer one cancels.
  const pendingReplacement = useRef(Promise.resolve());

  useEffect(() => {
    if (!classes) return;
    let isObsolete = false;
    pendingReplacement.current = pendingReplacement.current
      .then(() => replaceReminders(services, classes, () => isObsolete))
      .catch((error: unknown) => services.crashReporter.recordError(error));
    return () => {
      isObsolete = true;
    };
    // `fulfilledTimeStamp` repeats it on each return to the app, when the permission may have changed.
  }, [services, classes, fulfilledTimeStamp]);
}
