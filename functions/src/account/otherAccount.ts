import type { Auth, UserRecord } from 'firebase-admin/auth';

import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';

/** Firebase Auth rejects a longer uid with an error of its own. */
export const uidSchema = documentIdSchema.max(128);

/** Returns `undefined` for an account that is deleted, or disabled while it is being deleted. */
export async function findAccount(auth: Auth, uid: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ uid }]);
  return users.find(({ disabled }) => !disabled);
}

/** Keeps the id of a deleted account, such as one in a cached feed, from being stored again. */
export async function assertOtherAccount(
  auth: Auth,
  callerId: string,
  personId: string,
): Promise<void> {
  if (personId === callerId) {
    throw new ApiError('BAD_REQUEST', 'own_account', 'personId must differ from the caller');
  }
  if (!(await findAccount(auth, personId))) {
    throw new ApiError('NOT_FOUND', 'not_found', 'no account has the given personId');
  }
}
