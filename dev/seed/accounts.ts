import type { Role } from '@sorrel/domain';
import type { Auth } from 'firebase-admin/auth';

import type { ServerContext } from '../../functions/src/context';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

/** Creates a verified account with the test password, unless its uid or address already exists. */
export async function ensureAccount(
  auth: Auth,
  { uid, email, role }: { uid: string; email: string; role: Role },
): Promise<void> {
  const { users } = await auth.getUsers([{ uid }, { email }]);
  if (users.length > 0) return;
  await auth.createUser({ uid, email, password: TEST_LOGIN_PASSWORD, emailVerified: true });
  await auth.setCustomUserClaims(uid, { role });
}

export async function seedAccounts({ auth }: ServerContext): Promise<void> {
  await Promise.all(Object.values(TEST_LOGINS).map((login) => ensureAccount(auth, login)));
}
