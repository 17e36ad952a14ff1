import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const LOADING_TIMEOUT_MS = 10_000;

interface LivePlayer {
  player: VideoPlayer;
  connection: 'connecting' | 'playing' | 'reconnecting';
}

/** Plays an HLS stream, and loads it again with exponential backoff after an error or a stall. */
export function useLivePlayer(uri: string): LivePlayer {
  const source = { uri, contentType: 'hls' } as const;
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [retryCount, setRetryCount] = useState(0);

  async function reloadStream(): Promise<void> {
    // A failure also sets the `error` status, which schedules the next attempt.
    await player.replaceAsync(source).catch(() => undefined);
  }

  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'readyToPlay') setRetryCount(0);
  });
  // A playlist ends when the coach's encoder stops, although the class goes on.
  useEventListener(player, 'playToEnd', () => void reloadStream());

  // The player pauses in the background and does not resume. A reload rejoins the live position.
  const rejoinStream = useEffectEvent(() => {
    if (!player.playing) void reloadStream();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') rejoinStream();
    });
    return () => subscription.remove();
  }, []);

  const retry = useEffectEvent(() => {
    setRetryCount(retryCount + 1);
    void reloadStream();
  });
  useEffect(() => {
    if (status === 'readyToPlay') {
      player.play();
      return undefined;
    }
    const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(
      () => retry(),
      status === 'error' ? backoffMs : Math.max(backoffMs, LOADING_TIMEOUT_MS),
    );
    return () => clearTimeout(timer);
  }, [player, status, retryCount]);

  if (status === 'readyToPlay') return { player, connection: 'playing' };
  return {
    player,
    connection: status === 'error' || retryCount > 0 ? 'reconnecting' : 'connecting',
  };
}
