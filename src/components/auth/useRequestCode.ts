import type { CodePurpose } from '@sorrel/domain';
import { useCallback } from 'react';

import { getApiFailure } from '@/services/api/apiFailure';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that resolves once a valid code is on its way to `email`. */
export function useRequestCode(purpose: CodePurpose): (email: string) => Promise<void> {
  const { api } = useServices();
  return useCallback(
    async (email) => {
      try {
        await api.signIn.requestCode.mutate({ email, purpose });
      } catch (error) {
        // The code that was sent a moment ago is still valid.
        if (getApiFailure(error).reason !== 'code_already_sent') throw error;
      }
    },
    [api, purpose],
  );
}
