import { FirebaseAuthError } from 'firebase-admin/auth';

import type { RequestContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { type AccountStatus, toAccountStatus } from './accountStatus';

/** The account behind a verified ID token. */
export interface Caller extends AccountStatus {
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

function throwAuthRefusal(error: unknown): never {
  const reason = error instanceof FirebaseAuthError && REASON_BY_AUTH_ERROR_CODE[error.code];
  if (!reason) throw error;
  throw new ApiError('UNAUTHORIZED', reason, `ID token was rejected with ${error.code}`);
}

/** Checks revocation itself, because the SDK's `checkRevoked` option makes a lookup of its own. */
async function readCaller({ auth, accountLoader, idToken }: RequestContext): Promise<Caller> {
  if (!idToken) {
    throw new ApiError('UNAUTHORIZED', 'invalid_token', 'Authorization header has no Bearer token');
  }
  const token = await auth.verifyIdToken(idToken).catch(throwAuthRefusal);
  const user = await accountLoader.load(token.uid);
  const signedInAt = token.auth_time * 1000;
  if (!user || user.disabled) {
    throw new ApiError('UNAUTHORIZED', 'account_deleted', 'user is deleted or disabled');
  }
  if (user.tokensValidAfterTime && signedInAt < Date.parse(user.tokensValidAfterTime)) {
    throw new ApiError('UNAUTHORIZED', 'token_revoked', 'auth_time precedes tokensValidAfterTime');
  }
  return { uid: token.uid, email: token.email, signedInAt, ...toAccountStatus(user) };
}

const callerByRequest = new WeakMap<RequestContext, Promise<Caller>>();

/** The calls of one batch share the result. */
export function verifyCaller(context: RequestContext): Promise<Caller> {
  const caller = callerByRequest.get(context) ?? readCaller(context);
  callerByRequest.set(context, caller);
  return caller;
}
