import { act, renderHook } from '@testing-library/react-native';
import type { VideoPlayerStatus } from 'expo-video';
import { AppState } from 'react-native';

import type { FakeVideoPlayer } from '../../../../test/support/jest/fakeVideoPlayer';
import { useLivePlayer } from './useLivePlayer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderPlayer() {
  const addAppStateListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  const { result, unmount } = renderHook(() =>
    useLivePlayer('https://localhost/index.m3u8', { isMuted: false }),
  );
  const player = result.current.player as unknown as FakeVideoPlayer;
  return {
    result,
    unmount,
    player,
    setStatus: (status: VideoPlayerStatus) => act(() => player.setStatus(status)),
    enterForeground: () => act(async () => addAppStateListener.mock.lastCall?.[1]('active')),
  };
}

test('plays once the stream is ready', () => {
  const { result, player, setStatus } = renderPlayer();
  expect(result.current.connection).toBe('connecting');
  setStatus('readyToPlay');

  expect([result.current.connection, player.playing]).toEqual(['playing', true]);
});

test('doubles the delay after each error, up to 30 seconds', async () => {
  const { result, player, setStatus } = renderPlayer();
  for (const [index, expectedSeconds] of [1, 2, 4, 8, 16, 30, 30].entries()) {
    setStatus('error');
    await advanceTime(expectedSeconds * 1000 - 1);
    expect(player.reloadCount).toBe(index);
    await advanceTime(1);
    expect([player.reloadCount, result.current.connection]).toEqual([index + 1, 'reconnecting']);
  }
});

test('starts from the shortest delay after a recovery', async () => {
  const { player, setStatus } = renderPlayer();
  setStatus('error');
  await advanceTime(1000);
  setStatus('readyToPlay');
  setStatus('error');
  await advanceTime(1000);

  expect(player.reloadCount).toBe(2);
});

test('buffers during a stall, and reconnects after 10 seconds', async () => {
  const { result, player, setStatus } = renderPlayer();
  setStatus('readyToPlay');
  setStatus('loading');
  await advanceTime(9999);
  expect([result.current.connection, player.reloadCount]).toEqual(['buffering', 0]);

  await advanceTime(1);
  expect([result.current.connection, player.reloadCount]).toEqual(['reconnecting', 1]);
});

test('reloads a playlist that ends', async () => {
  const { player, setStatus } = renderPlayer();
  setStatus('readyToPlay');
  await act(async () => player.emit('playToEnd'));

  expect(player.reloadCount).toBe(1);
});

test.each([
  ['reloads a paused stream', false, 1],
  ['does not reload a playing stream', true, 0],
])('returning to the app %s', async (_, isPlaying, expectedReloadCount) => {
  const { player, setStatus, enterForeground } = renderPlayer();
  setStatus('readyToPlay');
  player.playing = isPlaying;
  await enterForeground();

  expect(player.reloadCount).toBe(expectedReloadCount);
});

test('stops retrying when the room closes', async () => {
  const { player, setStatus, unmount } = renderPlayer();
  setStatus('error');
  unmount();
  await advanceTime(60_000);

  expect(player.reloadCount).toBe(0);
});
