import { useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

/**
 * Returns a function that exchanges `input` for a custom token and signs in. A code works once, so
 * a retry with the same input reuses the token. Other input, such as a new code, gets its own.
 */
export function useTokenSignIn<Input>(
  requestToken: (input: Input) => Promise<{ customToken: string }>,
): (input: Input) => Promise<void> {
  const { auth } = useServices();
  const lastExchange = useRef<{ inputJson: string; customToken: string }>(null);
  return async (input) => {
    const inputJson = JSON.stringify(input);
    if (lastExchange.current?.inputJson !== inputJson) {
      lastExchange.current = { inputJson, ...(await requestToken(input)) };
    }
    await auth.signInWithToken(lastExchange.current.customToken);
  };
}
