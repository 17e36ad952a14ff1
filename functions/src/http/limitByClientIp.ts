import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';

import type { ServerContext } from '../context';
import { getClientIp } from './clientIp';

const TOO_MANY_REQUESTS_STATUS = 429;

type Handler = (context: ServerContext, request: Request, response: Response) => Promise<void>;

/** Applies a request limit to an HTTP handler that serves no tRPC router. */
export function limitByClientIp(limiterName: 'anonymous' | 'photo', handler: Handler): Handler {
  return (context, request, response) =>
    context.requestLimiters[limiterName].enforceLimit(getClientIp(request)).then(
      () => handler(context, request, response),
      () => void response.sendStatus(TOO_MANY_REQUESTS_STATUS),
    );
}
