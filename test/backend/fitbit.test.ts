import { millisecondsInMinute } from 'date-fns/constants';

import { createGoogleHealthClient } from '../../functions/src/fitbit/createGoogleHealthClient';
import { createFitbitReturnUrl } from '../../functions/src/fitbit/fitbitReturnUrl';
import { type ApiCaller, createTestBackend } from '../support/backend';
import { GoogleHealthServer, REFRESH_TOKEN } from '../support/GoogleHealthServer';

const RANGE = { startDate: '2027-01-04', endDate: '2027-01-08' };
const backend = createTestBackend();
let server: GoogleHealthServer;
let fitbit: ApiCaller['fitbit'];

async function connectFitbit() {
  return fitbit.completeAuthorization(server.grantConsent(await fitbit.startAuthorization()));
}

beforeEach(async () => {
  server = new GoogleHealthServer();
  server.days = [9, 8, 7, 6, 5, 4, 3].map((day) => ({
    date: { year: 2027, month: 1, day },
    steps: day === 6 ? undefined : day * 1000,
  }));
  const url = await server.start();
  const client = createGoogleHealthClient({
    clientId: 'client-id',
    clientSecret: 'client-secret',
    redirectUri: 'https://functions.example/fitbitRedirect',
    apiUrl: url,
    oauthUrl: url,
  });
  Object.assign(backend.services, { fitbit: client });
  fitbit = (await backend.createTestUser()).api.fitbit;
});
afterEach(() => server.close());
afterAll(() => backend.close());

describe('authorization', () => {
  test('is not offered without a configured client', async () => {
    Object.assign(backend.services, { fitbit: undefined });
    expect(await fitbit.getStatus()).toBe('not_configured');
    await expect(fitbit.startAuthorization()).rejects.toMatchObject({
      reason: 'fitbit_not_configured',
    });
  });

  test('connects with state and PKCE', async () => {
    const url = await fitbit.startAuthorization();
    expect(url).toContain('code_challenge_method=S256');
    expect(await fitbit.completeAuthorization(server.grantConsent(url))).toBe('granted');
  });

  test('never returns the refresh token', async () => {
    const responses = [
      await connectFitbit(),
      await fitbit.getStatus(),
      await fitbit.readSteps(RANGE),
    ];
    expect(responses[0]).toBe('granted');
    expect(JSON.stringify(responses)).not.toContain(REFRESH_TOKEN);
  });

  test('refuses the state of another account', async () => {
    const response = server.grantConsent(await fitbit.startAuthorization());
    const otherFitbit = (await backend.createTestUser()).api.fitbit;
    await otherFitbit.startAuthorization();
    await expect(otherFitbit.completeAuthorization(response)).rejects.toMatchObject({
      reason: 'invalid_state',
    });
  });

  test('refuses a state that was already used', async () => {
    const response = server.grantConsent(await fitbit.startAuthorization());
    await fitbit.completeAuthorization(response);
    await expect(fitbit.completeAuthorization(response)).rejects.toMatchObject({
      reason: 'invalid_state',
    });
  });

  test('refuses a state after 15 minutes', async () => {
    const response = server.grantConsent(await fitbit.startAuthorization());
    backend.services.clock.advanceBy(16 * millisecondsInMinute);
    await expect(fitbit.completeAuthorization(response)).rejects.toMatchObject({
      reason: 'invalid_state',
    });
  });

  test('reports an account without a Google Health profile, and stores nothing', async () => {
    server.isLinked = false;
    expect(await connectFitbit()).toBe('account_not_linked');
    expect(await fitbit.getStatus()).toBe('disconnected');
  });

  test('reports an ungranted scope as denied', async () => {
    server.isScopeGranted = false;
    expect(await connectFitbit()).toBe('denied');
  });

  test('forwards only the code and the state to the app', () => {
    expect(createFitbitReturnUrl({ code: '4/a&b', state: 's', scope: 'x' })).toBe(
      'sorrel://fitbit?code=4%2Fa%26b&state=s',
    );
  });

  test('forwards an OAuth error to the app without parameters', () => {
    expect(createFitbitReturnUrl({ error: 'access_denied' })).toBe('sorrel://fitbit');
  });
});

describe('readSteps', () => {
  const expectedResult = {
    status: 'granted',
    days: [8, 7, 5, 4].map((day) => ({ date: `2027-01-0${day}`, steps: day * 1000 })),
  };

  beforeEach(connectFitbit);

  test('reads every page of an inclusive range and omits days without data', async () => {
    expect(await fitbit.readSteps(RANGE)).toEqual(expectedResult);
  });

  test('retries after 429', async () => {
    server.throttledRequestCount = 2;
    expect(await fitbit.readSteps(RANGE)).toEqual(expectedResult);
  });

  test('stays connected when every retry gets 429', async () => {
    server.throttledRequestCount = 4;
    await expect(fitbit.readSteps(RANGE)).rejects.toMatchObject({ reason: 'fitbit_unavailable' });
    expect(await fitbit.readSteps(RANGE)).toEqual(expectedResult);
  });

  test('reports a revoked token as denied, and deletes it', async () => {
    server.isRevoked = true;
    expect(await fitbit.readSteps(RANGE)).toEqual({ status: 'denied' });
    expect(await fitbit.getStatus()).toBe('disconnected');
  });

  test('does not use the token of another account', async () => {
    const { api } = await backend.createTestUser();
    expect(await api.fitbit.readSteps(RANGE)).toEqual({ status: 'denied' });
  });

  test('refuses a range over 90 days', async () => {
    await expect(fitbit.readSteps({ ...RANGE, startDate: '2026-01-01' })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
  });

  test('is denied after a disconnect, which revokes the token', async () => {
    await fitbit.disconnect();
    expect(server.isRevoked).toBe(true);
    expect(await fitbit.readSteps(RANGE)).toEqual({ status: 'denied' });
  });
});
