import { z } from 'zod';

export const authSessionSchema = z.object({ uid: z.string(), email: z.string() });
export type AuthSession = z.infer<typeof authSessionSchema>;

export type AuthFailureReason =
  'offline' | 'refused' | 'rate_limited' | 'email_in_use' | 'recent_sign_in_required';

/** The only error that an `AuthService` method rejects with. */
export class AuthFailure extends Error {
  constructor(
    readonly reason: AuthFailureReason,
    cause: unknown,
  ) {
    super(`authentication failed with reason "${reason}"`, { cause });
  }
}

export interface AuthService {
  /** Calls `listener` with the stored session, without waiting for the network, and on each change. */
  subscribe(listener: (session: AuthSession | null) => void): () => void;
  /** Resolves to `null` when `uid` is not the signed-in account, so no request crosses accounts. */
  getIdToken(uid: string, options?: { forceRefresh: boolean }): Promise<string | null>;
  signInWithPassword(email: string, password: string): Promise<void>;
  signUpWithPassword(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  /** Needs a recent sign-in. Signing in again to the same account keeps the session. */
  changePassword(password: string): Promise<void>;
  signOut(): Promise<void>;
}
