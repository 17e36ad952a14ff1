import type { NoticeContent, PushToken } from '@sorrel/domain';

/** `unregistered` means that the token will never work again. Any other failure is thrown. */
export type PushResult = 'sent' | 'unregistered';

export interface PushSender {
  sendPush(token: string, content: NoticeContent): Promise<PushResult>;
}

/** A platform without a sender is not configured; its members still get the in-app list. */
export type PushSenders = Partial<Record<PushToken['platform'], PushSender>>;
