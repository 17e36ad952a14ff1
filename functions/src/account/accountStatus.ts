import { type AccountClaims, accountClaimsSchema } from '@sorrel/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';

export interface AccountStatus extends AccountClaims {
  isEmailVerified: boolean;
}

export function toAccountStatus({ customClaims, emailVerified }: UserRecord): AccountStatus {
  return { ...accountClaimsSchema.parse(customClaims ?? {}), isEmailVerified: emailVerified };
}

/** Reads the account itself, because the claims in an ID token can be an hour old. */
export async function getAccountStatus(auth: Auth, uid: string): Promise<AccountStatus> {
  return toAccountStatus(await auth.getUser(uid));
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
