import type { Auth } from 'firebase-admin/auth';

import { createAccountLoader } from './accountLoader';

const INTERVAL_MS = 100;

function createLoader() {
  const getUsers = jest.fn(async (identifiers: { uid: string }[]) => ({
    users: identifiers.filter(({ uid }) => uid !== 'deleted').reverse(),
  }));
  return { getUsers, loader: createAccountLoader({ getUsers } as unknown as Auth, INTERVAL_MS) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives each concurrent caller its own account from one lookup', async () => {
  const { getUsers, loader } = createLoader();

  const accounts = loader.loadMany(['first', 'deleted', 'second', 'first']);
  await jest.advanceTimersByTimeAsync(0);

  expect(await accounts).toEqual([
    { uid: 'first' },
    undefined,
    { uid: 'second' },
    { uid: 'first' },
  ]);
  expect(getUsers).toHaveBeenCalledTimes(1);
});

test('makes one lookup in each interval, whatever the number of callers', async () => {
  const { getUsers, loader } = createLoader();

  for (let elapsedMs = 0; elapsedMs < 10 * INTERVAL_MS - 1; elapsedMs += 1) {
    void loader.load(`member-${elapsedMs}`);
    await jest.advanceTimersByTimeAsync(1);
  }

  expect(getUsers).toHaveBeenCalledTimes(10);
});

test('gives no caller the result of a lookup that started before it asked', async () => {
  const { getUsers, loader } = createLoader();
  getUsers.mockReturnValueOnce(new Promise(() => {}));
  void loader.load('member');
  await jest.advanceTimersByTimeAsync(0);
  getUsers.mockResolvedValueOnce({ users: [] });

  const account = loader.load('member');
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(await account).toBeUndefined();
});
