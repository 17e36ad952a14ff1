import type { RequestContext } from '../context';
import { verifyCaller } from './caller';

// Against the emulator the SDK checks revocation itself, so only a stub reaches these branches.
const SIGNED_IN_AT = Date.UTC(2027, 0, 1);

function createContext(user: object = {}) {
  const auth = { verifyIdToken: async () => ({ uid: 'member', auth_time: SIGNED_IN_AT / 1000 }) };
  const load = jest.fn(async (): Promise<object | undefined> => ({ emailVerified: true, ...user }));
  const context = { auth, accountLoader: { load }, idToken: 'token' } as unknown as RequestContext;
  return { load, context };
}

test('refuses a session that began before its revocation', async () => {
  const tokensValidAfterTime = new Date(SIGNED_IN_AT + 1000).toUTCString();

  await expect(verifyCaller(createContext({ tokensValidAfterTime }).context)).rejects.toMatchObject(
    {
      reason: 'token_revoked',
    },
  );
});

test('accepts a session that began in the second of a revocation', async () => {
  const tokensValidAfterTime = new Date(SIGNED_IN_AT).toUTCString();

  expect(await verifyCaller(createContext({ tokensValidAfterTime }).context)).toMatchObject({
    uid: 'member',
  });
});

test('refuses a disabled account', async () => {
  await expect(verifyCaller(createContext({ disabled: true }).context)).rejects.toMatchObject({
    reason: 'account_deleted',
  });
});

test('refuses an account that no longer exists', async () => {
  const { load, context } = createContext();
  load.mockResolvedValue(undefined);

  await expect(verifyCaller(context)).rejects.toMatchObject({ reason: 'account_deleted' });
});

test('reads the account once for each request', async () => {
  const { load, context } = createContext();

  await Promise.all([verifyCaller(context), verifyCaller(context), verifyCaller({ ...context })]);

  expect(load).toHaveBeenCalledTimes(2);
});
