import type { NoticeContent } from '@sorrel/domain';

import type { PushResult, PushSender } from '../../../functions/src/push/PushSender';

export class FakePushSender implements PushSender {
  readonly sentPushes: { token: string; content: NoticeContent }[] = [];
  readonly unregisteredTokens = new Set<string>();

  async sendPush(token: string, content: NoticeContent): Promise<PushResult> {
    if (this.unregisteredTokens.has(token)) return 'unregistered';
    this.sentPushes.push({ token, content });
    return 'sent';
  }
}
