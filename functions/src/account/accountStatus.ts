import { type AccountClaims, accountClaimsSchema } from '@sorrel/domain';
import type { Auth } from 'firebase-admin/auth';

export interface AccountStatus extends AccountClaims {
  isEmailVerified: boolean;
}

/** Reads the account itself, because the claims in an ID token can be an hour old. */
export async function getAccountStatus(auth: Auth, uid: string): Promise<AccountStatus> {
  const user = await auth.getUser(uid);
  return {
    ...accountClaimsSchema.parse(user.customClaims ?? {}),
    isEmailVerified: user.emailVerified,
  };
}

/** Changes a role or a suspension. The server applies it from the account's next request. */
export async function updateAccountClaims(
  auth: Auth,
  uid: string,
  changes: Partial<AccountClaims>,
): Promise<void> {
  const { customClaims } = await auth.getUser(uid);
  await auth.setCustomUserClaims(uid, { ...customClaims, ...changes });
}
