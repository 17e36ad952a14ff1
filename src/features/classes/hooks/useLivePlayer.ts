import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import { calculateBackoffMs } from '@/services/api/calculateBackoffMs';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';

const BACKOFF = { initialMs: 1000, maxMs: 30_000 };
const LOADING_TIMEOUT_MS = 10_000;

/** `buffering` is a stall that is still shorter than the timeout, so the last frame stays visible. */
type Connection = 'connecting' | 'playing' | 'buffering' | 'reconnecting';

/** Plays an HLS stream, and loads it again with exponential backoff after an error or a stall. */
export function useLivePlayer(
  uri: string,
  { isMuted }: { isMuted: boolean },
): { player: VideoPlayer; connection: Connection } {
  const source = { uri, contentType: 'hls' } as const;
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.muted = isMuted;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [retryCount, setRetryCount] = useState(0);
  const [hasPlayed, setHasPlayed] = useState(false);

  async function reloadStream(): Promise<void> {
    // A failure also sets the `error` status, which schedules the next attempt.
    await player.replaceAsync(source).then(
      () => player.play(),
      () => undefined,
    );
  }

  useEventListener(player, 'statusChange', (event) => {
    if (event.status !== 'readyToPlay') return;
    setRetryCount(0);
    setHasPlayed(true);
  });
  // A playlist ends when the coach's encoder stops, although the class goes on.
  useEventListener(player, 'playToEnd', () => void reloadStream());

  const retryStream = useEffectEvent(() => {
    setRetryCount(retryCount + 1);
    void reloadStream();
  });
  useEffect(() => {
    if (status === 'readyToPlay') {
      player.play();
      return undefined;
    }
    const backoffMs = calculateBackoffMs(retryCount, BACKOFF);
    const timer = setTimeout(
      () => retryStream(),
      status === 'error' ? backoffMs : Math.max(backoffMs, LOADING_TIMEOUT_MS),
    );
    return () => clearTimeout(timer);
  }, [player, status, retryCount]);

  // The player pauses in the background, and would resume behind the coach's cues.
  const resumeStream = useEffectEvent(() => {
    if (!player.playing) void reloadStream();
  });
  useEffect(() => subscribeToForeground(() => resumeStream()), []);

  function getConnection(): Connection {
    if (status === 'readyToPlay') return 'playing';
    if (status === 'error' || retryCount > 0) return 'reconnecting';
    return hasPlayed ? 'buffering' : 'connecting';
  }

  return { player, connection: getConnection() };
}
