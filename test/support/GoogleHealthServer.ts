import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const REFRESH_TOKEN = 'test-refresh-token';
const ACCESS_TOKEN = 'test-access-token';
const PAGE_SIZE = 2;

interface CivilDate {
  year: number;
  month: number;
  day: number;
}

interface RollupRequest {
  range: Record<'start' | 'end', { date: CivilDate }>;
  pageToken?: string;
}

type JsonResponse = [status: number, body: object];

function toTimestamp({ year, month, day }: CivilDate): number {
  return Date.UTC(year, month - 1, day);
}

function createApiError(code: number, reason: string): JsonResponse {
  return [code, { error: { code, message: reason, details: [{ reason }] } }];
}

/** A local stand-in for Google's token endpoint and the Google Health API v4, from their docs. */
export class GoogleHealthServer {
  /** Newest first. A day without `steps` had no data. */
  days: { date: CivilDate; steps?: number }[] = [];
  isLinked = true;
  isRevoked = false;
  isScopeGranted = true;
  /** The number of roll-up requests that are still to be answered with 429. */
  throttledRequestCount = 0;
  private consentParameters = new URLSearchParams();

  private readonly server = createServer(async (request, response) => {
    const [status, body] = this.handleRequest(request, await text(request));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  /** Returns the server's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close(): void {
    this.server.closeAllConnections();
    this.server.close();
  }

  /** Acts as the member on the consent screen, and returns the redirect's query. */
  grantConsent(authorizationUrl: string): { code: string; state: string } {
    this.consentParameters = new URL(authorizationUrl).searchParams;
    return { code: 'test-code', state: this.consentParameters.get('state') ?? '' };
  }

  private handleRequest({ url = '', headers }: IncomingMessage, body: string): JsonResponse {
    if (url === '/token') return this.issueTokens(new URLSearchParams(body));
    if (url === `/revoke?token=${REFRESH_TOKEN}`) {
      this.isRevoked = true;
      return [200, {}];
    }
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return createApiError(401, 'UNAUTHENTICATED');
    }
    if (!this.isLinked) return createApiError(400, 'ACCOUNT_NOT_LINKED');
    if (url === '/v4/users/me/identity') return [200, {}];
    if (url === '/v4/users/me/dataTypes/steps/dataPoints:dailyRollUp') {
      return this.readRollupPage(JSON.parse(body) as RollupRequest);
    }
    return createApiError(404, 'NOT_FOUND');
  }

  private issueTokens(form: URLSearchParams): JsonResponse {
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    const isValid =
      form.get('grant_type') === 'refresh_token'
        ? form.get('refresh_token') === REFRESH_TOKEN && !this.isRevoked
        : challenge === this.consentParameters.get('code_challenge');
    if (!isValid) return [400, { error: 'invalid_grant' }];
    const scope = this.isScopeGranted ? this.consentParameters.get('scope') : 'openid';
    return [
      200,
      { access_token: ACCESS_TOKEN, refresh_token: REFRESH_TOKEN, expires_in: 3599, scope },
    ];
  }

  private readRollupPage({ range, pageToken = '0' }: RollupRequest): JsonResponse {
    if (this.throttledRequestCount > 0) {
      this.throttledRequestCount -= 1;
      return createApiError(429, 'RATE_LIMIT_EXCEEDED');
    }
    const points = this.days
      .filter(({ date }) => toTimestamp(date) >= toTimestamp(range.start.date))
      .filter(({ date }) => toTimestamp(date) < toTimestamp(range.end.date))
      .map(({ date, steps }) => ({
        civilStartTime: { date },
        steps: steps === undefined ? undefined : { countSum: String(steps) },
      }));
    const endIndex = Number(pageToken) + PAGE_SIZE;
    return [
      200,
      {
        rollupDataPoints: points.slice(Number(pageToken), endIndex),
        nextPageToken: endIndex < points.length ? String(endIndex) : undefined,
      },
    ];
  }
}
