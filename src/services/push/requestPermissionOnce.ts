import type { PushService } from './PushService';

/** Shows the system prompt unless the member has answered it. It never rejects. */
export async function requestPermissionOnce(push: PushService): Promise<void> {
  try {
    if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
  } catch {
    // The caller's own action works without notifications.
  }
}
