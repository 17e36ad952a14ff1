import type { ChatThread } from '@sorrel/domain';

/** Returns the other participant of `thread`. */
export function getThreadPeer(thread: ChatThread): { id: string; name: string; photoId?: string } {
  return thread.side === 'member' ? thread.coach : thread.member;
}
