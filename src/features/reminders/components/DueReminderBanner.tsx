import { listDueReminders, type NotificationTarget } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components';
import { useCurrentTime } from '@/services/clock/useCurrentTime';
import {
  defineDeviceState,
  useCurrentDate,
  useDeviceState,
  useRecords,
  useRecordsOnDate,
} from '@/store';

import { REMINDER_APPEARANCE } from '../reminderAppearance';
import { REMINDER_TARGETS } from '../reminderTargets';
import { reminderDeliveryState } from '../scheduleReminders';

const CHECK_INTERVAL_MS = 30_000;

/** For each topic, the date and time of the last occurrence that the member dismissed. */
const dismissalsState = defineDeviceState(
  'reminderDismissals',
  z.record(z.string(), z.string()),
  {},
);

interface DueReminderBannerProps {
  onOpen: (target: NotificationTarget) => void;
}

function LatestDueReminder({ onOpen }: DueReminderBannerProps): ReactElement | null {
  const { t } = useTranslation('reminders');
  const date = useCurrentDate();
  const now = useCurrentTime(CHECK_INTERVAL_MS);
  const reminders = useRecords('reminder').records.map(({ data }) => data);
  const loggedSlots = useRecordsOnDate('foodEntry', date).records.map(({ data }) => data.slot);
  const [dismissals, setDismissals, isLoaded] = useDeviceState(dismissalsState);
  const occurrence = listDueReminders(reminders, loggedSlots, now).find(
    ({ topic, time }) => dismissals[topic] !== `${date}T${time}`,
  );
  if (!occurrence || !isLoaded) return null;

  const { topic, time } = occurrence;
  const dismissReminder = (): void => setDismissals({ ...dismissals, [topic]: `${date}T${time}` });
  const openTarget = (): void => {
    dismissReminder();
    onOpen(REMINDER_TARGETS[topic]);
  };
  return (
    <Banner
      {...REMINDER_APPEARANCE[topic]}
      title={t(`notifications.${topic}.title`)}
      message={t(`notifications.${topic}.body`)}
      // The water card is already on this screen.
      action={
        topic === 'water' ? undefined : { label: t(`dueActions.${topic}`), onPress: openTarget }
      }
      onDismiss={dismissReminder}
    />
  );
}

/** Shows a due reminder in the app when it cannot arrive as a notification. */
export function DueReminderBanner(props: DueReminderBannerProps): ReactElement | null {
  const [delivery] = useDeviceState(reminderDeliveryState);
  return delivery === 'granted' ? null : <LatestDueReminder {...props} />;
}
