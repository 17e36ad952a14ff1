import type { Role } from '@sorrel/domain';
import { initTRPC } from '@trpc/server';

import { verifyCaller } from './account/caller';
import type { RequestContext } from './context';
import { ApiError } from './shared/ApiError';
import { applyTimeout } from './shared/applyTimeout';

/** A validation message quotes the keys of the input, which can be megabytes. */
const MAX_MESSAGE_LENGTH = 1000;

const trpc = initTRPC.context<RequestContext>().create({
  // Keeps stack traces out of responses, whatever NODE_ENV is.
  isDev: false,
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    message:
      error.code === 'INTERNAL_SERVER_ERROR'
        ? 'internal server error'
        : shape.message.slice(0, MAX_MESSAGE_LENGTH),
    data: { ...shape.data, reason: error instanceof ApiError ? error.reason : undefined },
  }),
});

export const createRouter = trpc.router;
export const mergeRouters = trpc.mergeRouters;

const baseProcedure = trpc.procedure.use(({ ctx, next }) =>
  ctx.timeoutMs === undefined ? next() : applyTimeout(next(), ctx.timeoutMs),
);

export const publicProcedure = baseProcedure.use(async ({ ctx, next }) => {
  await ctx.requestLimiters.anonymous.enforceLimit(ctx.clientIp);
  return next();
});

/** Any signed-in account. A suspended member keeps their own diary, export and deletion. */
export const memberProcedure = baseProcedure.use(async ({ ctx, next }) => {
  // The caller is verified first, so that a revoked session cannot use up the account's limit.
  const caller = await verifyCaller(ctx);
  await ctx.requestLimiters.account.enforceLimit(caller.uid);
  return next({ ctx: { caller } });
});

/** A member who is not suspended: required for anything that reaches other people. */
export const activeProcedure = memberProcedure.use(({ ctx, next }) => {
  if (ctx.caller.isSuspended) {
    throw new ApiError('FORBIDDEN', 'account_suspended', 'caller has the isSuspended claim');
  }
  return next();
});

/** An active member with a verified address: required for posting, reporting and buying. */
export const verifiedProcedure = activeProcedure.use(({ ctx, next }) => {
  if (!ctx.caller.isEmailVerified) {
    throw new ApiError('FORBIDDEN', 'email_not_verified', 'caller.isEmailVerified is false');
  }
  return next();
});

function createRoleProcedure(expectedRole: Role): typeof activeProcedure {
  return activeProcedure.use(({ ctx, next }) => {
    if (ctx.caller.role !== expectedRole) {
      throw new ApiError(
        'FORBIDDEN',
        'role_required',
        `caller.role must be "${expectedRole}", received "${ctx.caller.role}"`,
      );
    }
    return next();
  });
}

export const coachProcedure = createRoleProcedure('coach');
export const moderatorProcedure = createRoleProcedure('moderator');
