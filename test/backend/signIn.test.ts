import { type CodePurpose, SIGN_IN_CODE_RESEND_DELAY_MS } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { setTimeout } from 'node:timers/promises';

import { createTestEmail, requestIdToken, TEST_PASSWORD } from '../support/authEmulator';
import { createTestBackend } from '../support/backend';

const backend = createTestBackend();
const { signIn } = backend.createCaller();
const { clock, mailer } = backend.services;

afterEach(() => {
  mailer.isAvailable = true;
});
afterAll(() => backend.close());

async function requestCode(email: string, purpose: CodePurpose = 'sign_in') {
  await signIn.requestCode({ email, purpose });
  return mailer.sentMails.at(-1)!.text.match(/\d{6}/)![0];
}

const createWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

/** Firebase compares revocation times in whole seconds. */
const waitForNextSecond = () => setTimeout(1100);

describe('signing in with a code', () => {
  test('creates a verified account for a new address', async () => {
    const email = createTestEmail();
    const { customToken } = await signIn.verifyCode({ email, code: await requestCode(email) });

    const api = backend.createCaller(await requestIdToken({ token: customToken }));
    expect(await api.accountStatus.get()).toEqual({
      role: 'member',
      isSuspended: false,
      isEmailVerified: true,
    });
  });

  test('opens the existing account, whatever the case and spaces of the input', async () => {
    const { uid, email } = await backend.createTestUser();
    const code = await requestCode(` ${email.toUpperCase()} `);
    const { customToken } = await signIn.verifyCode({
      email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(
      (await backend.auth.verifyIdToken(await requestIdToken({ token: customToken }))).uid,
    ).toBe(uid);
  });

  test('keeps the password of a verified account', async () => {
    const { email } = await backend.createTestUser();
    await signIn.verifyCode({ email, code: await requestCode(email) });

    await expect(requestIdToken({ email, password: TEST_PASSWORD })).resolves.toEqual(
      expect.any(String),
    );
  });

  test('removes the password of an unverified account', async () => {
    const { email } = await backend.createTestUser({ isEmailVerified: false });
    await signIn.verifyCode({ email, code: await requestCode(email) });

    await expect(requestIdToken({ email, password: TEST_PASSWORD })).rejects.toThrow(
      'INVALID_PASSWORD',
    );
  });

  test('ends the sessions of an unverified account', async () => {
    const { email, api } = await backend.createTestUser({ isEmailVerified: false });
    await waitForNextSecond();
    await signIn.verifyCode({ email, code: await requestCode(email) });

    await expect(api.accountStatus.get()).rejects.toMatchObject({ reason: 'token_revoked' });
  });
});

describe('a code', () => {
  test('is stored without the code or the address', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);

    const { docs } = await backend.firestore.collection('signInCodes').get();
    const storedValues = docs.flatMap((snapshot) => [
      snapshot.id,
      ...Object.values(snapshot.data()),
    ]);
    expect(docs).not.toHaveLength(0);
    expect(storedValues).not.toContain(code);
    expect(storedValues.join()).not.toContain(email);
  });

  test('works once when two requests race', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);

    const results = await Promise.allSettled([
      signIn.verifyCode({ email, code }),
      signIn.verifyCode({ email, code }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires after 10 minutes', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);
    clock.advanceBy(10 * millisecondsInMinute);

    await expect(signIn.verifyCode({ email, code })).rejects.toMatchObject({
      reason: 'code_expired',
    });
  });

  test('is refused after five wrong attempts', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await signIn.verifyCode({ email, code: createWrongCode(code) }).catch(() => undefined);
    }

    await expect(signIn.verifyCode({ email, code })).rejects.toMatchObject({
      reason: 'code_attempts_exceeded',
    });
  });

  test('is compared with only five of eight racing attempts', async () => {
    const email = createTestEmail();
    const code = createWrongCode(await requestCode(email));

    const reasons = await Promise.all(
      Array.from({ length: 8 }, () =>
        signIn.verifyCode({ email, code }).catch((error) => error.reason),
      ),
    );
    expect(reasons.filter((reason) => reason === 'code_incorrect')).toHaveLength(5);
  });

  test('is refused for another purpose', async () => {
    const email = createTestEmail();
    const code = await requestCode(email, 'verify_email');

    await expect(signIn.verifyCode({ email, code })).rejects.toMatchObject({
      reason: 'code_expired',
    });
  });
});

describe('requesting a code', () => {
  test('gives the same response for a known and an unknown address', async () => {
    const { email } = await backend.createTestUser();

    expect(await signIn.requestCode({ email, purpose: 'reset_password' })).toEqual(
      await signIn.requestCode({ email: createTestEmail(), purpose: 'reset_password' }),
    );
  });

  test('is refused within the resend delay', async () => {
    const email = createTestEmail();
    await requestCode(email);

    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'code_already_sent' });
  });

  test('is refused the sixth time in an hour', async () => {
    const email = createTestEmail();
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      await requestCode(email);
      clock.advanceBy(SIGN_IN_CODE_RESEND_DELAY_MS);
    }

    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('is refused after 60 requests from one IP address', async () => {
    const caller = backend.createCaller(undefined, '127.0.0.2');
    const requestForNewAddress = () =>
      caller.signIn.requestCode({ email: createTestEmail(), purpose: 'sign_in' });
    for (let requestIndex = 0; requestIndex < 60; requestIndex++) await requestForNewAddress();

    await expect(requestForNewAddress()).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('can be repeated at once after an SMTP outage', async () => {
    const email = createTestEmail();
    mailer.isAvailable = false;
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
      await expect(requestCode(email)).rejects.toMatchObject({ reason: 'mail_unavailable' });
    }
    mailer.isAvailable = true;

    expect(await requestCode(email)).toMatch(/^\d{6}$/);
  });

  test('leaves the previous code valid during an SMTP outage', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);
    clock.advanceBy(SIGN_IN_CODE_RESEND_DELAY_MS);
    mailer.isAvailable = false;
    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'mail_unavailable' });

    expect(await signIn.verifyCode({ email, code })).toHaveProperty('customToken');
  });
});

test('isAccountDeleted is true only after the deletion', async () => {
  const { uid } = await backend.createTestUser();
  expect(await signIn.isAccountDeleted({ uid })).toBe(false);
  await backend.auth.deleteUser(uid);
  expect(await signIn.isAccountDeleted({ uid })).toBe(true);
});

test('verifying an address keeps the password', async () => {
  const { email, api } = await backend.createTestUser({ isEmailVerified: false });
  await api.signIn.verifyEmail({ code: await requestCode(email, 'verify_email') });

  const newSessionApi = backend.createCaller(
    await requestIdToken({ email, password: TEST_PASSWORD }),
  );
  expect(await newSessionApi.accountStatus.get()).toMatchObject({ isEmailVerified: true });
});

describe('resetting a password', () => {
  const password = 'another password';

  test('sets the new password', async () => {
    const { email } = await backend.createTestUser();
    await signIn.resetPassword({
      email,
      password,
      code: await requestCode(email, 'reset_password'),
    });

    await expect(requestIdToken({ email, password })).resolves.toEqual(expect.any(String));
  });

  test('ends the other sessions', async () => {
    const { email, api } = await backend.createTestUser();
    await waitForNextSecond();
    await signIn.resetPassword({
      email,
      password,
      code: await requestCode(email, 'reset_password'),
    });

    await expect(api.accountStatus.get()).rejects.toMatchObject({ reason: 'token_revoked' });
  });
});
