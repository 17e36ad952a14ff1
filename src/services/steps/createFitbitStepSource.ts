import { FITBIT_RETURN_URL, fitbitAuthorizationResponseSchema } from '@sorrel/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { ApiClient } from '../api/createApiClient';
import type { StepSource } from './StepSource';

/** The server talks to Google and keeps the tokens; the phone only shows the consent screen. */
export function createFitbitStepSource({ fitbit }: ApiClient): StepSource {
  return {
    id: 'fitbit',
    isAvailable: async () => (await fitbit.getStatus.query()) !== 'not_configured',
    isConnectedToAccount: async () => (await fitbit.getStatus.query()) === 'connected',

    async requestAccess() {
      const authorizationUrl = await fitbit.startAuthorization.mutate();
      const result = await openAuthSessionAsync(authorizationUrl, FITBIT_RETURN_URL);
      if (result.type !== 'success') return 'cancelled';
      const { data } = fitbitAuthorizationResponseSchema.safeParse(
        Object.fromEntries(new URL(result.url).searchParams),
      );
      return data ? fitbit.completeAuthorization.mutate(data) : 'denied';
    },

    readSteps: (range) => fitbit.readSteps.query(range),
    revokeAccess: async () => void (await fitbit.disconnect.mutate()),
  };
}
