import { chatRouter } from './chat/chatRouter';
import { assignedPlansRouter } from './clients/assignedPlansRouter';
import { classesRouter } from './classes/classesRouter';
import { classHostingRouter } from './classes/classHostingRouter';
import { clientsRouter } from './clients/clientsRouter';
import { coachAccountRouter } from './coaches/coachAccountRouter';
import { coachesRouter } from './coaches/coachesRouter';
import { coachReviewRouter } from './coaches/coachReviewRouter';
import { signInRouter } from './signIn/signInRouter';
import { accountRouter } from './account/accountRouter';
import { accountStatusRouter } from './account/accountStatusRouter';
import { blocksRouter } from './blocks/blocksRouter';
import { catalogRouter } from './catalog/catalogRouter';
import { communityRouter } from './community/communityRouter';
import { moderationRouter } from './moderation/moderationRouter';
import { reportsRouter } from './moderation/reportsRouter';
import { noticesRouter } from './notices/noticesRouter';
import { fitbitRouter } from './fitbit/fitbitRouter';
import { photoAnalysisRouter, photoConsentRouter } from './photoAnalysis/photoAnalysisRouter';
import { billingRouter } from './subscriptions/billingRouter';
import { subscriptionsRouter } from './subscriptions/subscriptionsRouter';
import { syncRouter } from './sync/syncRouter';
import { createRouter, mergeRouters } from './trpc';

/** The procedures of the `api` function. */
export const apiFunctionRouter = createRouter({
  account: accountRouter,
  accountStatus: accountStatusRouter,
  assignedPlans: assignedPlansRouter,
  blocks: blocksRouter,
  catalog: catalogRouter,
  chat: chatRouter,
  classes: classesRouter,
  classHosting: classHostingRouter,
  clients: clientsRouter,
  coachAccount: coachAccountRouter,
  coaches: coachesRouter,
  coachReview: coachReviewRouter,
  community: communityRouter,
  fitbit: fitbitRouter,
  moderation: moderationRouter,
  notices: noticesRouter,
  photoConsent: photoConsentRouter,
  reports: reportsRouter,
  subscriptions: subscriptionsRouter,
  sync: syncRouter,
});

/** The `signIn` function is separate because it accepts anonymous callers and sends mail. */
export const signInFunctionRouter = createRouter({ signIn: signInRouter });

/** The `photoAnalysis` function is separate because its requests wait for a model. */
export const photoAnalysisFunctionRouter = createRouter({ photoAnalysis: photoAnalysisRouter });

/** The `billing` function is separate because its caller is a server, which has no ID token. */
export const billingFunctionRouter = createRouter({ billing: billingRouter });

/** Every procedure. A path whose first segment names a function is served by it; others by `api`. */
export const appRouter = mergeRouters(
  apiFunctionRouter,
  billingFunctionRouter,
  photoAnalysisFunctionRouter,
  signInFunctionRouter,
);
export type AppRouter = typeof appRouter;
