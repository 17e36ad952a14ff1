import { randomBytes } from 'node:crypto';

import { TEST_LOGIN_PASSWORD } from '../../dev/seed/testLogins';

export const TEST_PASSWORD = TEST_LOGIN_PASSWORD;

export function createTestEmail(): string {
  return `member-${randomBytes(5).toString('hex')}@example.com`;
}

/** Signs in at the Auth emulator with a password or a custom token, and returns the ID token. */
export async function requestIdToken(
  credential: { email: string; password: string } | { token: string },
): Promise<string> {
  const method = 'token' in credential ? 'signInWithCustomToken' : 'signInWithPassword';
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-api-key`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...credential, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(`${method} failed with ${await response.text()}`);
  return ((await response.json()) as { idToken: string }).idToken;
}
