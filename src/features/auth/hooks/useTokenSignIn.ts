import { useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

type TokenRequest = () => Promise<{ customToken: string }>;

/** A code works once, so a retry after a failed sign-in reuses the token that the code gave. */
export function useTokenSignIn(): (requestToken: TokenRequest) => Promise<void> {
  const { auth } = useServices();
  const customToken = useRef<string>(null);
  return async (requestToken) => {
    customToken.current ??= (await requestToken()).customToken;
    await auth.signInWithToken(customToken.current);
  };
}
