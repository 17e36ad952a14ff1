import { planReminders, toLocalDate } from '@sorrel/domain';
import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import type { AppServices } from '@/services/AppServices';
import type { LocalNotification, PushService } from '@/services/push/PushService';
import type { Account } from '@/store/account/openAccount';
import {
  defineDeviceState,
  readDeviceState,
  updateDeviceState,
} from '@/store/deviceState/deviceState';

import { REMINDER_TARGETS } from './reminderTargets';

type ReminderServices = Pick<AppServices, 'clock' | 'crashReporter' | 'push'>;

/** The outcome of the last scheduling: the notification permission, or `failed`. */
export const reminderDeliveryState = defineDeviceState(
  'reminderDelivery',
  z.enum(['granted', 'denied', 'undetermined', 'failed']),
  'granted',
);

/** The signature of the triggers that an earlier process left scheduled. */
const storedSignatureState = defineDeviceState('reminderSignature', z.string(), '');

/** Each update resolves to the signature of what it left scheduled, if that is known. */
const lastUpdates = new WeakMap<PushService, Promise<string | undefined>>();

/** Updates run in order, so that a slow one cannot undo a later one or a sign-out. */
async function enqueueUpdate(
  { push, crashReporter }: ReminderServices,
  update: (scheduledSignature: string | undefined) => Promise<string | undefined>,
): Promise<string | undefined> {
  const result = Promise.resolve(lastUpdates.get(push))
    .then(update)
    .catch((error: unknown) => void crashReporter.recordError(error));
  lastUpdates.set(push, result);
  return result;
}

async function listNotifications({ actions }: Account, now: number): Promise<LocalNotification[]> {
  const date = toLocalDate(now);
  const reminders = await actions.readRecords('reminder');
  const entries = await actions.readRecords('foodEntry', { startDate: date, endDate: date });
  const plan = planReminders(
    reminders.map((record) => record.data),
    entries.map((record) => record.data.slot),
    now,
  );
  return plan.map(({ topic, trigger }, index) => ({
    id: `reminder:${topic}:${index}`,
    title: i18n.t(`reminders:notifications.${topic}.title`),
    body: i18n.t(`reminders:notifications.${topic}.body`),
    data: REMINDER_TARGETS[topic],
    trigger,
  }));
}

/**
 * Makes the device's pending reminders match the account's records. It never rejects.
 *
 * Replacing a trigger drops an alarm that Android is delivering late, so a background run leaves
 * unchanged triggers alone. A launch replaces them, because a force stop clears the alarms.
 */
export async function scheduleReminders(
  account: Account,
  services: ReminderServices,
  { isBackground = false } = {},
): Promise<void> {
  const { push, clock } = services;
  await enqueueUpdate(services, async (scheduledSignature) => {
    const permission = await push.getPermission();
    const now = clock.now();
    const notifications = permission === 'granted' ? await listNotifications(account, now) : [];
    // Android fixes the next alarm as an instant, so a new UTC offset needs new triggers.
    const signature = JSON.stringify([new Date(now).getTimezoneOffset(), notifications]);
    if (isBackground && signature === (await readDeviceState(account, storedSignatureState))) {
      return scheduledSignature;
    }
    try {
      if (signature !== scheduledSignature) {
        await updateDeviceState(account, storedSignatureState, '');
        await push.cancel();
        for (const notification of notifications) await push.send(notification);
        await updateDeviceState(account, storedSignatureState, signature);
      }
    } catch (error) {
      await updateDeviceState(account, reminderDeliveryState, 'failed');
      throw error;
    }
    await updateDeviceState(account, reminderDeliveryState, permission);
    return signature;
  });
}

export async function cancelReminders(services: ReminderServices): Promise<void> {
  await enqueueUpdate(services, async () => {
    await services.push.cancel();
    return undefined;
  });
}
