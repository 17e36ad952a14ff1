import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { randomBytes } from 'node:crypto';

import type { AccountLoader } from '../account/accountLoader';
import { ApiError } from '../shared/ApiError';

function isUserNotFound(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

/** Throws during an outage, because a device erases its data when this returns `true`. */
export async function isAccountDeleted(loader: AccountLoader, uid: string): Promise<boolean> {
  const user = await loader.load(uid);
  return !user || user.disabled;
}

async function findOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (!isUserNotFound(error)) throw error;
    return auth.createUser({ email, emailVerified: true });
  }
}

/**
 * Returns a custom token for the account of `email`, whose mailbox the caller has proved to own.
 * `newPassword`, when given, replaces the password and ends every other session.
 */
export async function createTokenForVerifiedEmail(
  auth: Auth,
  email: string,
  newPassword?: string,
): Promise<string> {
  const user = await findOrCreateUser(auth, email);
  if (user.disabled) throw new ApiError('FORBIDDEN', 'account_deleted', 'user.disabled is true');

  // Anyone can register an unverified address, so its password and sessions are not trusted.
  if (!user.emailVerified || newPassword !== undefined) {
    await auth.updateUser(user.uid, { password: newPassword ?? randomBytes(32).toString('hex') });
    await auth.revokeRefreshTokens(user.uid);
    await auth.updateUser(user.uid, { emailVerified: true });
  }
  return auth.createCustomToken(user.uid);
}
