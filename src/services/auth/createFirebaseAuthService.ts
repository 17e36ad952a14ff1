import {
  type Auth,
  type AuthError,
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  type ReactNativeAsyncStorage,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

import {
  AuthFailure,
  type AuthFailureReason,
  type AuthService,
  type AuthSession,
  authSessionSchema,
} from './AuthService';

const SESSION_STORAGE_KEY = 'sorrel/session';

const REASON_BY_ERROR_CODE: Partial<Record<string, AuthFailureReason>> = {
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'offline',
  [AuthErrorCodes.TIMEOUT]: 'offline',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'rate_limited',
  [AuthErrorCodes.EMAIL_EXISTS]: 'email_in_use',
  [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN]: 'recent_sign_in_required',
};

function throwAuthFailure(error: AuthError): never {
  throw new AuthFailure(REASON_BY_ERROR_CODE[error.code] ?? 'refused', error);
}

async function readStoredSession(storage: ReactNativeAsyncStorage): Promise<AuthSession> {
  return authSessionSchema.parse(
    JSON.parse((await storage.getItem(SESSION_STORAGE_KEY)) ?? 'null'),
  );
}

function storeSession(
  storage: ReactNativeAsyncStorage,
  session: AuthSession | null,
): Promise<void> {
  return session
    ? storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_STORAGE_KEY);
}

/**
 * Firebase reports its persisted user only after a request that can take a minute on a weak
 * network. A copy of the session in `storage` lets the app open meanwhile. The copy is only a
 * cache: when it cannot be read or written, the app waits for Firebase.
 */
export function createFirebaseAuthService(
  auth: Auth,
  storage: ReactNativeAsyncStorage,
): AuthService {
  return {
    subscribe(listener) {
      let isStoredSessionObsolete = false;
      readStoredSession(storage).then(
        (session) => {
          if (!isStoredSessionObsolete) listener(session);
        },
        () => undefined,
      );
      const unsubscribe = onAuthStateChanged(auth, (user) => {
        isStoredSessionObsolete = true;
        const session = user && { uid: user.uid, email: user.email ?? '' };
        storeSession(storage, session).catch(() => undefined);
        listener(session);
      });
      return () => {
        isStoredSessionObsolete = true;
        unsubscribe();
      };
    },

    async getIdToken(uid, options) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) return null;
      return auth.currentUser.getIdToken(options?.forceRefresh).catch(throwAuthFailure);
    },

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAuthFailure);
    },

    async signUpWithPassword(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAuthFailure);
    },

    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwAuthFailure);
    },

    async changePassword(password) {
      if (!auth.currentUser) throw new AuthFailure('refused', 'auth.currentUser is null');
      await updatePassword(auth.currentUser, password).catch(throwAuthFailure);
    },

    async signOut() {
      await signOut(auth).catch(throwAuthFailure);
    },
  };
}
