import { MAX_CALLS_PER_BATCH } from '@sorrel/domain';
import {
  createTRPCClient,
  httpBatchLink,
  httpLink,
  type Operation,
  retryLink,
  splitLink,
  type TRPCClient,
  type TRPCLink,
} from '@trpc/client';

import type { AppRouter } from '../../../functions/src/router';
import type { AuthService } from '../auth/AuthService';
import { fetchWithTimeout } from './fetchWithTimeout';

interface LinkOptions {
  url: string;
  methodOverride: 'POST';
  headers: (
    request: { op: Operation } | { opList: Operation[] },
  ) => Promise<Record<string, string>>;
  fetch: (url: unknown, init?: object) => ReturnType<typeof fetchWithTimeout>;
}

export type ApiClient = TRPCClient<AppRouter>;

const TIMEOUTS_MS = { signIn: 20_000, query: 30_000, mutation: 60_000, photoAnalysis: 90_000 };

/** Creates the client of the functions. A request carries the token of the session that made it. */
export function createApiClient(functionsUrl: string, auth: AuthService): ApiClient {
  let uid: string | undefined;
  auth.subscribe((session) => {
    uid = session?.uid;
  });

  async function createHeaders(operations: readonly Operation[]): Promise<Record<string, string>> {
    const contexts = operations.map(({ context }) => context);
    // A request that outlives its session must not reach the next account.
    if (!uid || contexts.some((context) => context.uid !== uid)) return {};
    const forceRefresh = contexts.some((context) => context.isTokenExpired);
    const idToken = await auth.getIdToken(uid, { forceRefresh });
    return idToken ? { authorization: `Bearer ${idToken}` } : {};
  }

  const createLinkOptions = (functionName: string, timeoutMs: number): LinkOptions => ({
    url: `${functionsUrl}/${functionName}`,
    // Keeps search text and dates out of request logs.
    methodOverride: 'POST',
    headers: (request) => createHeaders('op' in request ? [request.op] : request.opList),
    fetch: (url, init) => fetchWithTimeout(String(url), init, timeoutMs),
  });

  const routeFunction = (
    functionName: 'signIn' | 'photoAnalysis',
    otherLink: TRPCLink<AppRouter>,
  ): TRPCLink<AppRouter> =>
    splitLink({
      condition: ({ path }) => path.startsWith(`${functionName}.`),
      true: httpLink(createLinkOptions(functionName, TIMEOUTS_MS[functionName])),
      false: otherLink,
    });

  // A mutation is never batched: it can be large, and its failure must be its own.
  const apiFunctionLink = splitLink<AppRouter>({
    condition: ({ type }) => type === 'query',
    true: httpBatchLink({
      ...createLinkOptions('api', TIMEOUTS_MS.query),
      maxItems: MAX_CALLS_PER_BATCH,
    }),
    false: httpLink(createLinkOptions('api', TIMEOUTS_MS.mutation)),
  });

  const sessionLink: TRPCLink<AppRouter> =
    () =>
    ({ op, next }) =>
      next({ ...op, context: { ...op.context, uid } });

  // The SDK judges expiry by the device clock, so a clock that is behind sends an expired token.
  const tokenRefreshLink = retryLink<AppRouter>({
    retry({ op, error, attempts }) {
      if (attempts > 1 || error.data?.reason !== 'token_expired') return false;
      op.context.isTokenExpired = true;
      return true;
    },
  });

  return createTRPCClient<AppRouter>({
    links: [
      sessionLink,
      tokenRefreshLink,
      routeFunction('signIn', routeFunction('photoAnalysis', apiFunctionLink)),
    ],
  });
}
