import type { Role } from '@sorrel/domain';
import { initTRPC } from '@trpc/server';

import { getAccountStatus } from './account/accountStatus';
import { verifyCaller } from './account/caller';
import type { RequestContext } from './context';
import { ApiError } from './shared/ApiError';

const trpc = initTRPC.context<RequestContext>().create({
  // Keeps stack traces out of responses, whatever NODE_ENV is.
  isDev: false,
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    message: error.code === 'INTERNAL_SERVER_ERROR' ? 'internal server error' : shape.message,
    data: { ...shape.data, reason: error instanceof ApiError ? error.reason : undefined },
  }),
});

export const createRouter = trpc.router;
export const mergeRouters = trpc.mergeRouters;

export const publicProcedure = trpc.procedure;

/** Any signed-in account. A suspended member keeps their own diary, export and deletion. */
export const memberProcedure = publicProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { caller: await verifyCaller(ctx) } }),
);

/** A member who is not suspended: required for anything that reaches other people. */
export const activeProcedure = memberProcedure.use(async ({ ctx, next }) => {
  const status = await getAccountStatus(ctx.auth, ctx.caller.uid);
  if (status.isSuspended) {
    throw new ApiError('FORBIDDEN', 'account_suspended', 'caller has the isSuspended claim');
  }
  return next({ ctx: { caller: { ...ctx.caller, ...status } } });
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
