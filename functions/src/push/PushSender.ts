import type { NoticeContent, PushToken } from '@sorrel/domain';

/** `unregistered` means that the token will never work again. Any other failure is thrown. */
export type PushResult = 'sent' | 'unregistered';

export interface PushContent extends NoticeContent {
  /** The platform drops the push when the device stays unreachable for longer. */
  timeToLiveMs?: number;
}

export interface PushSender {
  sendPush(token: string, content: PushContent): Promise<PushResult>;
}

/** A platform without a sender is not configured; its members still get the in-app list. */
export type PushSenders = Partial<Record<PushToken['platform'], PushSender>>;
