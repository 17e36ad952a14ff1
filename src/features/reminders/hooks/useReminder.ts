import {
  DEFAULT_REMINDER_TIMES,
  normalizeReminderTimes,
  type ReminderFields,
  type ReminderTopic,
  type TimeOfDay,
} from '@sorrel/domain';

import { useServices } from '@/services/ServicesContext';
import { useRecordActions, useRecords } from '@/store';

interface ReminderControls extends ReminderFields {
  setEnabled: (enabled: boolean) => Promise<void>;
  setTimes: (times: TimeOfDay[]) => Promise<void>;
}

/** The record id is the topic, so that two phones cannot duplicate a reminder. */
export function useReminder(topic: ReminderTopic): ReminderControls {
  const { push, crashReporter } = useServices();
  const { saveRecord } = useRecordActions();
  const reminder = useRecords('reminder').records.find(({ id }) => id === topic)?.data ?? {
    topic,
    times: DEFAULT_REMINDER_TIMES[topic],
    enabled: false,
  };
  return {
    ...reminder,
    async setEnabled(enabled) {
      // Without permission the reminder is still saved, and appears in the app instead.
      if (enabled) {
        await push.requestPermission().catch((error: unknown) => crashReporter.recordError(error));
      }
      await saveRecord('reminder', { ...reminder, enabled }, topic);
    },
    async setTimes(times) {
      const normalizedTimes = normalizeReminderTimes(topic, times);
      await saveRecord('reminder', { ...reminder, times: normalizedTimes }, topic);
    },
  };
}
