import type { VideoPlayerStatus } from 'expo-video';
import { useState } from 'react';

type Listener = (event?: unknown) => void;

/** Loads nothing: a test reports each status that the native player would. */
export class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading';
  playing = false;
  muted = false;
  reloadCount = 0;
  private readonly subscriptions = new Set<{ eventName: string; listener: Listener }>();

  play(): void {
    this.playing = this.status === 'readyToPlay';
  }

  async replaceAsync(): Promise<void> {
    this.reloadCount += 1;
    this.setStatus('loading');
  }

  addListener(eventName: string, listener: Listener): { remove: () => void } {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName: string, event?: unknown): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(event);
    }
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.playing = false;
    this.emit('statusChange', { status });
  }
}

export const expoVideoMock = {
  useVideoPlayer: (_source: unknown, setUp?: (player: FakeVideoPlayer) => void): FakeVideoPlayer =>
    useState(() => {
      const player = new FakeVideoPlayer();
      setUp?.(player);
      return player;
    })[0],
  VideoView: 'VideoView',
};
