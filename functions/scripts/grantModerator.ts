import { emailSchema } from '@sorrel/domain';
import type { Auth } from 'firebase-admin/auth';

import { getAccountStatus, updateAccountClaims } from '../src/account/accountStatus';

export async function grantModerator(auth: Auth, email: string): Promise<void> {
  const { uid } = await auth.getUserByEmail(emailSchema.parse(email));
  const { role, isEmailVerified } = await getAccountStatus(auth, uid);
  // Anyone can register an address that they do not own, until it is verified.
  if (!isEmailVerified) throw new Error(`the address ${email} is not verified`);
  if (role === 'coach') throw new Error(`${email} is a coach, and an account has only one role`);
  await updateAccountClaims(auth, uid, { role: 'moderator' });
}
