import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountLoader } from './account/accountLoader';
import type { ServerContext } from './context';
import type { ServerServices } from './services';
import { createRequestLimiter } from './shared/requestLimiter';

/** Call once for each `app`: Firestore accepts settings only before its first use. */
export function createServerContext(app: App, services: ServerServices): ServerContext {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  const auth = getAuth(app);
  const limits = services.instanceLimits;
  return {
    firestore,
    auth,
    accountLoader: createAccountLoader(auth, limits.accountLookupIntervalMs),
    requestLimiters: {
      account: createRequestLimiter(limits.accountCallsPerMinute),
      anonymous: createRequestLimiter(limits.anonymousRequestsPerMinute),
      photo: createRequestLimiter(limits.photoRequestsPerMinute),
    },
    services,
  };
}
