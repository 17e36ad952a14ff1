import { createRouter, memberProcedure } from '../trpc';
import { getAccountStatus } from './accountStatus';

export const accountStatusRouter = createRouter({
  get: memberProcedure.query(({ ctx }) => getAccountStatus(ctx.auth, ctx.caller.uid)),
});
