import type { PushContent, PushResult, PushSender } from '../../../functions/src/push/PushSender';

export class FakePushSender implements PushSender {
  readonly sentPushes: { token: string; content: PushContent }[] = [];
  readonly unregisteredTokens = new Set<string>();

  async sendPush(token: string, content: PushContent): Promise<PushResult> {
    if (this.unregisteredTokens.has(token)) return 'unregistered';
    this.sentPushes.push({ token, content });
    return 'sent';
  }
}
