import {
  getJoinOpensAt,
  JOIN_LEAD_MINUTES,
  type LiveClass,
  type NotificationTarget,
} from '@sorrel/domain';

import { i18n } from '@/locales/i18n';
import type { AppServices } from '@/services/AppServices';

const ID_PREFIX = 'class:';
/** iOS keeps 64 pending notifications, and the member's own reminders use up to 48. */
const MAX_REMINDER_COUNT = 10;

/** Leaves one local reminder for each of the next `classes`, and none for any other class. */
export async function replaceClassReminders(
  { push, clock }: AppServices,
  classes: readonly LiveClass[],
  isObsolete: () => boolean = () => false,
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

/** Follows classes that were moved or cancelled while the app was closed. */
export async function refreshClassReminders(services: AppServices): Promise<void> {
  const { api, network, push } = services;
  if (!network.isOnline() || (await push.getPermission()) !== 'granted') return;
  await replaceClassReminders(services, await api.classes.listGoing.query());
}
