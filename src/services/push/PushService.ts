import type { NotificationTrigger } from '@sorrel/domain';

/** With `undetermined` the system prompt can still be shown; `denied` needs the Settings app. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DevicePushToken {
  /** `ios` is an APNs token and `android` an FCM token. */
  platform: 'ios' | 'android';
  token: string;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** Passed to the tap listener. */
  data: Record<string, unknown>;
  trigger: NotificationTrigger;
}

export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Registers this device for remote notifications. Rejects when it cannot be reached. */
  register(): Promise<DevicePushToken>;
  /** Invalidates this device's token, so that no further remote notification arrives. */
  unregister(): Promise<void>;
  /** Schedules a local notification. */
  send(notification: LocalNotification): Promise<void>;
  /** Cancels every pending local notification. */
  cancel(): Promise<void>;
  /**
   * While the app is open, shows no notification whose data satisfies `isHidden`. Returns the
   * function that removes this filter.
   */
  hideInForeground(isHidden: (data: unknown) => boolean): () => void;
  /** Reports the data of each notification shown while the app is open. Returns the unsubscribe function. */
  subscribeToDeliveries(listener: (data: unknown) => void): () => void;
  /**
   * Reports the data of each tapped notification, local or remote, including the one that
   * launched the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
