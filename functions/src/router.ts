import { signInRouter } from './signIn/signInRouter';
import { accountStatusRouter } from './account/accountStatusRouter';
import { catalogRouter } from './catalog/catalogRouter';
import { noticesRouter } from './notices/noticesRouter';
import { fitbitRouter } from './fitbit/fitbitRouter';
import { syncRouter } from './sync/syncRouter';
import { createRouter, mergeRouters } from './trpc';

/** The procedures of the `api` function. */
export const apiFunctionRouter = createRouter({
  accountStatus: accountStatusRouter,
  catalog: catalogRouter,
  fitbit: fitbitRouter,
  notices: noticesRouter,
  sync: syncRouter,
});

/** The `signIn` function is separate because it accepts anonymous callers and sends mail. */
export const signInFunctionRouter = createRouter({ signIn: signInRouter });

/** Every procedure. A path whose first segment names a function is served by it; others by `api`. */
export const appRouter = mergeRouters(apiFunctionRouter, signInFunctionRouter);
export type AppRouter = typeof appRouter;
