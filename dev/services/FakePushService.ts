import type {
  DevicePushToken,
  LocalNotification,
  NotificationPermission,
  PushService,
} from '@/services/push/PushService';

/** Records what is scheduled and delivers nothing. */
export class FakePushService implements PushService {
  permission: NotificationPermission = 'undetermined';
  /** What the member answers in the system prompt. */
  promptResult: NotificationPermission = 'granted';
  isRegistered = false;
  pendingNotifications: LocalNotification[] = [];
  private readonly foregroundFilters = new Set<(data: unknown) => boolean>();
  /** The data of a tap that is waiting for a subscriber, as when it launched the app. */
  launchTapData: unknown;
  private readonly deliveryListeners = new Set<(data: unknown) => void>();
  private readonly tapListeners = new Set<(data: unknown) => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async register(): Promise<DevicePushToken> {
    this.isRegistered = true;
    return { platform: 'android', token: 'fake-device-push-token' };
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  async send(notification: LocalNotification): Promise<void> {
    const otherNotifications = this.pendingNotifications.filter(({ id }) => id !== notification.id);
    this.pendingNotifications = [...otherNotifications, notification];
  }

  async cancel(): Promise<void> {
    this.pendingNotifications = [];
  }

  hideInForeground(isHidden: (data: unknown) => boolean): () => void {
    this.foregroundFilters.add(isHidden);
    return () => this.foregroundFilters.delete(isHidden);
  }

  isHiddenInForeground(data: unknown): boolean {
    return [...this.foregroundFilters].some((isHidden) => isHidden(data));
  }

  subscribeToDeliveries(listener: (data: unknown) => void): () => void {
    this.deliveryListeners.add(listener);
    return () => this.deliveryListeners.delete(listener);
  }

  emitDelivery(data: unknown): void {
    if (this.isHiddenInForeground(data)) return;
    this.deliveryListeners.forEach((listener) => listener(data));
  }

  subscribeToTaps(listener: (data: unknown) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchTapData) listener(this.launchTapData);
    this.launchTapData = undefined;
    return () => this.tapListeners.delete(listener);
  }

  emitTap(data: unknown): void {
    this.tapListeners.forEach((listener) => listener(data));
  }
}
