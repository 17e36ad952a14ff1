import type { NotificationTrigger } from '@sorrel/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import type { NotificationPermission, PushService } from './PushService';

/** Equals the `defaultChannel` of the expo-notifications plugin, which remote messages use. */
const CHANNEL_ID = 'default';

/** Android 13 and later show no permission prompt until a channel exists. A no-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toTriggerInput(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'daily':
      return { ...trigger, type: DAILY, channelId: CHANNEL_ID };
    case 'weekly':
      return { ...trigger, type: WEEKLY, channelId: CHANNEL_ID };
    case 'once':
      return { type: DATE, date: trigger.timestamp, channelId: CHANNEL_ID };
  }
}

export function createExpoPushService(): PushService {
  const foregroundFilters = new Set<(data: unknown) => boolean>();
  const deliveryListeners = new Set<(data: unknown) => void>();
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const { data } = request.content;
      const isShown = ![...foregroundFilters].some((isHidden) => isHidden(data));
      if (isShown) deliveryListeners.forEach((listener) => listener(data));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a notification without sound.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      await createChannel();
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),

    async send({ id, title, body, data, trigger }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: 'default' },
        trigger: toTriggerInput(trigger),
      });
    },

    cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),

    hideInForeground(isHidden) {
      foregroundFilters.add(isHidden);
      return () => foregroundFilters.delete(isHidden);
    },

    subscribeToDeliveries(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },

    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
