import { useCallback, useEffect } from 'react';

import { useHourlyRefresh } from '@/services/clock/useHourlyRefresh';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate, useRecords, useRecordsOnDate } from '@/store';
import { useAccount } from '@/store/account/AccountContext';

import { scheduleReminders } from '../scheduleReminders';

/** Reschedules when a reminder or one of today's meals changes, and when the app is opened. */
export function useReminderScheduling(): void {
  const account = useAccount();
  const services = useServices();
  const reminders = useRecords('reminder').records;
  const entries = useRecordsOnDate('foodEntry', useCurrentDate()).records;
  const rescheduleReminders = useCallback(
    () => scheduleReminders(account, services),
    [account, services],
  );
  useHourlyRefresh(rescheduleReminders);
  useEffect(() => void rescheduleReminders(), [rescheduleReminders, reminders, entries]);
}
