import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { sendClassReminders } from './classes/sendClassReminders';
import type { ServerContext } from './context';
import { createServerContext } from './createServerContext';
import {
  DELETION_COLLECTION,
  DELETION_TIMEOUT_SECONDS,
  runDeletionPass,
} from './deletion/accountDeletion';
import { serveDeletionPage } from './deletion/serveDeletionPage';
import { createFitbitReturnUrl } from './fitbit/fitbitReturnUrl';
import { createRouterHandler } from './http/createRouterHandler';
import { limitByClientIp } from './http/limitByClientIp';
import { runScheduledJobs } from './jobs';
import { servePhoto } from './photos/servePhoto';
import {
  apiFunctionRouter,
  billingFunctionRouter,
  photoAnalysisFunctionRouter,
  signInFunctionRouter,
} from './router';
import type { ServerServices } from './services';

const DELETION_PATH = `${DELETION_COLLECTION}/{uid}` as const;
type DeletionTrigger = ReturnType<typeof onDocumentCreated<typeof DELETION_PATH>>;

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;
/** Below the app's 30 s timeout of a query, so that the app receives the reason. */
const API_TIMEOUT_MS = 25_000;

/**
 * `createServices` runs at the first request, because the Firebase CLI loads this module during
 * deployment, when secrets are not available.
 */
export function createFunctions(
  createServices: () => ServerServices,
): Record<string, HttpsFunction | ScheduleFunction | DeletionTrigger> {
  let context: ServerContext | undefined;
  const getContext = (): ServerContext =>
    (context ??= createServerContext(initializeApp(), createServices()));

  return {
    api: onRequest(
      { cors: true, memory: '1GiB', timeoutSeconds: 60, maxInstances: 30 },
      createRouterHandler({
        router: apiFunctionRouter,
        getContext,
        maxBodyBytes: 4 * MEBIBYTE,
        timeoutMs: API_TIMEOUT_MS,
      }),
    ),
    signIn: onRequest(
      { cors: true, memory: '512MiB', timeoutSeconds: 30, maxInstances: 10 },
      createRouterHandler({ router: signInFunctionRouter, getContext, maxBodyBytes: 4 * KIBIBYTE }),
    ),
    photoAnalysis: onRequest(
      { cors: true, memory: '1GiB', timeoutSeconds: 120, concurrency: 20, maxInstances: 20 },
      createRouterHandler({
        router: photoAnalysisFunctionRouter,
        getContext,
        maxBodyBytes: 3 * MEBIBYTE,
      }),
    ),
    billing: onRequest(
      { memory: '512MiB', timeoutSeconds: 30, maxInstances: 4 },
      createRouterHandler({
        router: billingFunctionRouter,
        getContext,
        maxBodyBytes: 16 * KIBIBYTE,
      }),
    ),
    photos: onRequest(
      { cors: true, memory: '512MiB', timeoutSeconds: 20, maxInstances: 20 },
      (request, response) => limitByClientIp('photo', servePhoto)(getContext(), request, response),
    ),
    fitbitRedirect: onRequest({ maxInstances: 2 }, (request, response) =>
      response.redirect(createFitbitReturnUrl(request.query)),
    ),
    deleteAccount: onRequest({ timeoutSeconds: 30, maxInstances: 2 }, (request, response) =>
      limitByClientIp('anonymous', serveDeletionPage)(getContext(), request, response),
    ),
    // An HTTP function cannot keep working after its response, so a trigger runs the first pass.
    startAccountDeletion: onDocumentCreated(
      { document: DELETION_PATH, memory: '512MiB', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      ({ params }) => runDeletionPass(getContext(), params.uid),
    ),
    classReminders: onSchedule(
      { schedule: '* * * * *', memory: '512MiB', timeoutSeconds: 120 },
      () => sendClassReminders(getContext()),
    ),
    scheduledJobs: onSchedule(
      { schedule: 'every 15 minutes', memory: '512MiB', timeoutSeconds: 540 },
      () => runScheduledJobs(getContext()),
    ),
  };
}
