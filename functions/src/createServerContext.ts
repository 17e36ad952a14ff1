import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from './context';
import type { ServerServices } from './services';

/** Call once for each `app`: Firestore accepts settings only before its first use. */
export function createServerContext(app: App, services: ServerServices): ServerContext {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { firestore, auth: getAuth(app), services };
}
