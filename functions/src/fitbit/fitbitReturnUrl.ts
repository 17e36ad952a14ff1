import { FITBIT_RETURN_URL, fitbitAuthorizationResponseSchema } from '@sorrel/domain';

/**
 * Google redirects a web-server client to HTTPS only, so the `fitbitRedirect` function forwards the
 * response to the app. The app submits it with its ID token, which binds it to the right account.
 */
export function createFitbitReturnUrl(query: unknown): string {
  const { data } = fitbitAuthorizationResponseSchema.safeParse(query);
  return data ? `${FITBIT_RETURN_URL}?${new URLSearchParams(data)}` : FITBIT_RETURN_URL;
}
