import { MAX_CALLS_PER_BATCH } from '@sorrel/domain';
import type { AnyTRPCRouter } from '@trpc/server';
import { createHTTPHandler } from '@trpc/server/adapters/standalone';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import compression from 'compression';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { RequestContext, ServerContext } from '../context';
import { getClientIp } from './clientIp';
import { isWithinStructureLimits } from './structureLimits';

/** Cloud Functions compresses nothing, and the catalog download is four times smaller with it. */
const compressResponse = compression();

interface RouterHandlerOptions {
  router: AnyTRPCRouter;
  getContext: () => ServerContext;
  maxBodyBytes: number;
  timeoutMs?: number;
}

export function createRouterHandler({
  router,
  getContext,
  maxBodyBytes,
  timeoutMs,
}: RouterHandlerOptions): (request: Request, response: Response) => void {
  const handleRequest = createHTTPHandler({
    router,
    // Lets the app send queries as POST, which keeps search text and dates out of request logs.
    allowMethodOverride: true,
    maxBatchSize: MAX_CALLS_PER_BATCH,
    createContext: ({ req }): RequestContext => ({
      ...getContext(),
      idToken: req.headers.authorization?.match(/^Bearer (.+)$/)?.[1],
      clientIp: getClientIp(req),
      timeoutMs,
    }),
    onError: ({ error, path }) => {
      // The input is never logged, because it can hold health data.
      if (getHTTPStatusCodeFromError(error) >= 500)
        logger.error(`procedure ${path} failed`, error.cause ?? error);
    },
  });

  return (request, response) => {
    // Cloud Functions parses the body first, so tRPC's own `maxBodySize` never applies.
    const bodyBytes = (request.rawBody as Buffer | undefined)?.length ?? 0;
    if (bodyBytes > maxBodyBytes) {
      response
        .status(413)
        .send(`body must be at most ${maxBodyBytes} bytes, received ${bodyBytes}`);
      return;
    }
    if (!isWithinStructureLimits(request.body)) {
      response.status(400).send('body is nested too deeply, or has too many entries in one value');
      return;
    }
    compressResponse(request, response, () => handleRequest(request, response));
  };
}
