import { renderHook } from '@testing-library/react-native';

import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';

import { useTokenSignIn } from './useTokenSignIn';

test.each([
  ['the same code reuses the token', '111111', 1],
  ['a new code requests a new token', '222222', 2],
])('after a failed sign-in, %s', async (_, retryCode, expectedRequestCount) => {
  const signInWithToken = jest.fn().mockRejectedValueOnce(new Error('network request failed'));
  const services = { auth: { signInWithToken } } as unknown as AppServices;
  const requestToken = jest.fn(async (code: string) => ({ customToken: `token-${code}` }));
  const { result } = renderHook(() => useTokenSignIn(requestToken), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await expect(result.current('111111')).rejects.toThrow('network request failed');
  await result.current(retryCode);

  expect(requestToken).toHaveBeenCalledTimes(expectedRequestCount);
  expect(signInWithToken).toHaveBeenLastCalledWith(`token-${retryCode}`);
});
