import { FirebaseAuthError } from 'firebase-admin/auth';

import type { RequestContext } from '../context';
import { ApiError } from '../shared/ApiError';

/** The account behind a verified ID token. */
export interface Caller {
  uid: string;
  email: string | undefined;
  /** When the caller last presented a password or a code. */
  signedInAt: number;
}

/** Any other Auth error is an outage, which must not look like an ended session. */
const REASON_BY_AUTH_ERROR_CODE: Partial<Record<string, string>> = {
  'auth/argument-error': 'invalid_token',
  'auth/invalid-id-token': 'invalid_token',
  'auth/id-token-expired': 'token_expired',
  'auth/id-token-revoked': 'token_revoked',
  'auth/user-disabled': 'account_deleted',
  'auth/user-not-found': 'account_deleted',
};

export async function verifyCaller({ auth, idToken }: RequestContext): Promise<Caller> {
  if (!idToken) {
    throw new ApiError('UNAUTHORIZED', 'invalid_token', 'Authorization header has no Bearer token');
  }
  try {
    const checkRevoked = true;
    const token = await auth.verifyIdToken(idToken, checkRevoked);
    return { uid: token.uid, email: token.email, signedInAt: token.auth_time * 1000 };
  } catch (error) {
    const reason = error instanceof FirebaseAuthError && REASON_BY_AUTH_ERROR_CODE[error.code];
    if (!reason) throw error;
    throw new ApiError('UNAUTHORIZED', reason, `ID token was rejected with ${error.code}`);
  }
}
