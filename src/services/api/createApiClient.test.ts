import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { AuthService } from '../auth/AuthService';
import { getApiFailure } from './apiFailure';
import { createApiClient } from './createApiClient';
import { fetchWithTimeout } from './fetchWithTimeout';

let handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
const server = createServer((request, response) => handleRequest(request, response));
const getServerUrl = () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => server.close().closeAllConnections());

const auth: Pick<AuthService, 'subscribe' | 'getIdToken'> = {
  subscribe(listener) {
    listener({ uid: 'member', email: 'member@example.com' });
    return () => undefined;
  },
  getIdToken: async (_uid, options) => (options?.forceRefresh ? 'fresh-token' : 'cached-token'),
};

function sendPush() {
  return createApiClient(getServerUrl(), auth as AuthService).sync.push.mutate({ records: [] });
}

function sendError(response: ServerResponse, httpStatus: number, reason?: string) {
  const error = { message: 'refused', code: -32000, data: { httpStatus, reason } };
  response.writeHead(httpStatus).end(JSON.stringify({ error }));
}

test('a request that is repeated after a change of account carries no token', async () => {
  const subscribe = jest.fn(auth.subscribe);
  const api = createApiClient(getServerUrl(), { ...(auth as AuthService), subscribe });
  const authorizations: (string | undefined)[] = [];
  handleRequest = (request, response) => {
    authorizations.push(request.headers.authorization);
    subscribe.mock.calls[0]![0]({ uid: 'member2', email: 'member2@example.com' });
    sendError(response, 401, 'token_expired');
  };
  await api.sync.push.mutate({ records: [] }).catch(getApiFailure);
  expect(authorizations).toEqual(['Bearer cached-token', undefined]);
});

test('an expired token is refreshed and the request repeated', async () => {
  handleRequest = (request, response) => {
    if (request.headers.authorization === 'Bearer fresh-token')
      response.end('{"result":{"data":1}}');
    else sendError(response, 401, 'token_expired');
  };
  expect(await sendPush()).toBe(1);
});

test.each([
  [403, 'subscription_required', 'final'],
  [401, 'token_expired', 'final'],
  [429, 'rate_limited', 'retryable'],
  [500, undefined, 'retryable'],
])('status %i with reason %s is %s', async (httpStatus, reason, expectedKind) => {
  handleRequest = (_, response) => sendError(response, httpStatus, reason);
  expect(await sendPush().catch(getApiFailure)).toEqual({ kind: expectedKind, reason });
});

test.each([
  [502, 'retryable'],
  [413, 'final'],
])('status %i without a JSON body is %s', async (httpStatus, expectedKind) => {
  handleRequest = (_, response) => response.writeHead(httpStatus).end('<html>');
  expect(await sendPush().catch(getApiFailure)).toMatchObject({ kind: expectedKind });
});

test('a broken connection is offline', async () => {
  handleRequest = (request) => request.socket.destroy();
  expect(await sendPush().catch(getApiFailure)).toEqual({ kind: 'offline' });
});

test('a response body that stalls times out', async () => {
  handleRequest = (_, response) => response.write('{');
  const failure = await fetchWithTimeout(getServerUrl(), {}, 50).catch(getApiFailure);
  expect(failure).toEqual({ kind: 'retryable', reason: 'timeout' });
});
