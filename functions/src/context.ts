import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AccountLoader } from './account/accountLoader';
import type { ServerServices } from './services';
import type { RequestLimiter } from './shared/requestLimiter';

/** The dependencies of a procedure, a scheduled job or an operator script. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  accountLoader: AccountLoader;
  requestLimiters: Record<'account' | 'anonymous' | 'photo', RequestLimiter>;
  services: ServerServices;
}

export interface RequestContext extends ServerContext {
  /** The Bearer token as received. Only the procedures in `trpc.ts` verify it. */
  idToken: string | undefined;
  clientIp: string | undefined;
  /** A procedure that runs for longer is refused with `server_timeout`. */
  timeoutMs?: number;
}
