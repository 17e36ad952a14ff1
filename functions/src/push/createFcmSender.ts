import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import type { PushSender } from './PushSender';

export function createFcmSender(messaging: Messaging): PushSender {
  return {
    async sendPush(token, { title, body, target, timeToLiveMs }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          // expo-notifications reads a notification's data from the JSON in `data.body`.
          data: { body: JSON.stringify(target ?? {}) },
          android: { priority: 'high', ...(timeToLiveMs !== undefined && { ttl: timeToLiveMs }) },
        });
        return 'sent';
      } catch (error) {
        const isUnregistered =
          error instanceof FirebaseMessagingError &&
          error.code === 'messaging/registration-token-not-registered';
        if (isUnregistered) return 'unregistered';
        throw error;
      }
    },
  };
}
