import { appRouter } from '../../../functions/src/router';
import { createTestBackend } from '../../support/backend';

const backend = createTestBackend();
afterEach(() => jest.restoreAllMocks());
afterAll(() => backend.close());

test('refuses with server_timeout when Firestore does not respond', async () => {
  const { idToken } = await backend.createTestUser();
  jest.spyOn(backend.firestore, 'getAll').mockReturnValue(new Promise(() => {}));
  const api = appRouter.createCaller({ ...backend, idToken, clientIp: undefined, timeoutMs: 50 });

  await expect(api.blocks.list()).rejects.toMatchObject({
    code: 'SERVICE_UNAVAILABLE',
    reason: 'server_timeout',
  });
});
