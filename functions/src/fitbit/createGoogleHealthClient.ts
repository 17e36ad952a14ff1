import { addLocalDays, type DailySteps, type LocalDate, type StepRange } from '@sorrel/domain';
import { CodeChallengeMethod, gaxios, OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

import { type FitbitClient, FitbitFailure } from './FitbitClient';

export interface GoogleHealthOptions {
  clientId: string;
  clientSecret: string;
  /** The URL of the `fitbitRedirect` function, as registered with the OAuth client. */
  redirectUri: string;
  apiUrl?: string;
  oauthUrl?: string;
}

const SCOPE = 'https://www.googleapis.com/auth/googlehealth.activity_and_fitness.readonly';
const REQUEST_TIMEOUT_MS = 10_000;
/** A range has at most 90 dates, so more pages than this mean that the page token loops. */
const MAX_PAGE_COUNT = 90;

const civilDateSchema = z.object({ year: z.int(), month: z.int(), day: z.int() });

const rollupPageSchema = z.object({
  rollupDataPoints: z
    .array(
      z.object({
        civilStartTime: z.object({ date: civilDateSchema }),
        steps: z.object({ countSum: z.coerce.number().optional() }).optional(),
      }),
    )
    .default([]),
  nextPageToken: z.string().optional(),
});

function toCivilDate(date: LocalDate): Record<string, number | undefined> {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

function fromCivilDate({ year, month, day }: z.infer<typeof civilDateSchema>): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

function throwFitbitFailure(error: unknown): never {
  if (error instanceof FitbitFailure) throw error;
  const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
  const message = `Google Health request failed with status ${response?.status ?? 'none'}`;
  // The token endpoint and the API nest their error codes differently.
  const responseText = JSON.stringify(response?.data ?? '');
  if (responseText.includes('ACCOUNT_NOT_LINKED')) {
    throw new FitbitFailure('account_not_linked', message);
  }
  const isDenied = /invalid_grant|invalid_token|MISSING_OAUTH_SCOPE/.test(responseText);
  throw new FitbitFailure(isDenied ? 'access_denied' : 'unavailable', message);
}

/** Reads Fitbit steps through the Google Health API v4. */
export function createGoogleHealthClient({
  apiUrl = 'https://health.googleapis.com',
  oauthUrl = 'https://oauth2.googleapis.com',
  ...credentials
}: GoogleHealthOptions): FitbitClient {
  // A client holds one member's tokens, so none is shared between requests.
  const createOAuthClient = (): OAuth2Client =>
    new OAuth2Client({
      ...credentials,
      endpoints: { oauth2TokenUrl: `${oauthUrl}/token`, oauth2RevokeUrl: `${oauthUrl}/revoke` },
      transporterOptions: { fetchImplementation: fetch, timeout: REQUEST_TIMEOUT_MS },
    });

  async function requestApi(client: OAuth2Client, path: string, data?: object): Promise<unknown> {
    const response = await client.request({
      url: `${apiUrl}/v4/users/me/${path}`,
      method: data ? 'POST' : 'GET',
      data,
      retryConfig: {
        retry: 3,
        httpMethodsToRetry: ['GET', 'POST'],
        statusCodesToRetry: [
          [429, 429],
          [503, 504],
        ],
      },
    });
    return response.data;
  }

  async function exchangeCode(code: string, codeVerifier: string): Promise<string> {
    const client = createOAuthClient();
    const { tokens } = await client.getToken({ code, codeVerifier });
    // The consent screen lets the member untick the scope.
    if (!tokens.refresh_token || !tokens.scope?.split(' ').includes(SCOPE)) {
      throw new FitbitFailure('access_denied', 'token response lacks refresh_token or the scope');
    }
    client.setCredentials(tokens);
    await requestApi(client, 'identity');
    return tokens.refresh_token;
  }

  async function readSteps(refreshToken: string, range: StepRange): Promise<DailySteps[]> {
    const client = createOAuthClient();
    client.setCredentials({ refresh_token: refreshToken });
    const request = {
      range: {
        start: { date: toCivilDate(range.startDate) },
        end: { date: toCivilDate(addLocalDays(range.endDate, 1)) },
      },
      windowSizeDays: 1,
    };
    const days: DailySteps[] = [];
    let pageToken: string | undefined;
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const page = rollupPageSchema.parse(
        await requestApi(client, 'dataTypes/steps/dataPoints:dailyRollUp', {
          ...request,
          pageToken,
        }),
      );
      for (const { civilStartTime, steps } of page.rollupDataPoints) {
        if (steps?.countSum === undefined) continue;
        days.push({ date: fromCivilDate(civilStartTime.date), steps: steps.countSum });
      }
      pageToken = page.nextPageToken;
      if (!pageToken) return days;
    }
    throw new FitbitFailure('unavailable', `dailyRollUp returned over ${MAX_PAGE_COUNT} pages`);
  }

  return {
    async createAuthorization(state) {
      const client = createOAuthClient();
      const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
      const url = client.generateAuthUrl({
        scope: SCOPE,
        state,
        access_type: 'offline',
        // Google returns a refresh token only when it shows the consent screen.
        prompt: 'consent',
        code_challenge: codeChallenge,
        code_challenge_method: CodeChallengeMethod.S256,
      });
      return { url, codeVerifier };
    },
    exchangeCode: (code, codeVerifier) =>
      exchangeCode(code, codeVerifier).catch(throwFitbitFailure),
    readSteps: (refreshToken, range) => readSteps(refreshToken, range).catch(throwFitbitFailure),
    async revokeToken(refreshToken) {
      await createOAuthClient().revokeToken(refreshToken).catch(throwFitbitFailure);
    },
  };
}
