import { limitByClientIp } from '../../../functions/src/http/limitByClientIp';
import { createRequestLimiter } from '../../../functions/src/shared/requestLimiter';
import { createTestBackend } from '../../support/backend';
import { observeRpcs } from '../../support/firestore/observeRpcs';
import { callProcedureByPath, procedures } from '../../support/procedures';

type HandlerParameters = Parameters<ReturnType<typeof limitByClientIp>>;

const REFUSAL = { code: 'TOO_MANY_REQUESTS', reason: 'rate_limited' };

const backend = createTestBackend();
afterAll(() => backend.close());

function setRequestsPerMinute(requestCount: number) {
  for (const name of ['account', 'anonymous', 'photo'] as const) {
    backend.requestLimiters[name] = createRequestLimiter(requestCount);
  }
}

beforeEach(() => setRequestsPerMinute(1));

test('refuses every procedure beyond the limit, without a Firestore request', async () => {
  const { idToken } = await backend.createTestUser();
  setRequestsPerMinute(0);
  const onRpc = jest.fn();
  const stopObserving = observeRpcs({ batchGetDocuments: onRpc, runQuery: onRpc, commit: onRpc });

  const reasons = await Promise.all(
    Object.keys(procedures).map((path) =>
      callProcedureByPath(backend, { path, input: undefined, idToken }).catch(
        ({ reason }) => reason,
      ),
    ),
  );
  stopObserving();

  expect(new Set(reasons)).toEqual(new Set([REFUSAL.reason]));
  expect(onRpc).not.toHaveBeenCalled();
});

test('counts the calls of each account apart', async () => {
  const [first, second] = [await backend.createTestUser(), await backend.createTestUser()];
  await first.api.accountStatus.get();

  await expect(first.api.sync.pull({ cursor: 0 })).rejects.toMatchObject(REFUSAL);
  await expect(second.api.sync.pull({ cursor: 0 })).resolves.toBeDefined();
});

test('counts the anonymous calls of each IP address apart', async () => {
  const callFrom = (clientIp: string) =>
    backend.createCaller(undefined, clientIp).signIn.isAccountDeleted({ uid: 'nobody' });
  await callFrom('192.0.2.1');

  await expect(callFrom('192.0.2.1')).rejects.toMatchObject(REFUSAL);
  await expect(callFrom('192.0.2.2')).resolves.toBe(true);
});

test('answers an HTTP request beyond the limit with 429, without running its handler', async () => {
  const [handler, sendStatus] = [jest.fn(), jest.fn()];
  const request = { headers: { 'x-forwarded-for': '192.0.2.1' } };
  const parameters = [backend, request, { sendStatus }] as unknown as HandlerParameters;
  const sendRequest = () => limitByClientIp('photo', handler)(...parameters);
  await sendRequest();

  await sendRequest();

  expect(sendStatus.mock.calls).toEqual([[429]]);
  expect(handler).toHaveBeenCalledTimes(1);
});
