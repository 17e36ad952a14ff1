import { createRouter, memberProcedure } from '../trpc';
import type { AccountStatus } from './accountStatus';

export const accountStatusRouter = createRouter({
  get: memberProcedure.query(({ ctx }): AccountStatus => {
    const { role, isSuspended, isEmailVerified } = ctx.caller;
    return { role, isSuspended, isEmailVerified };
  }),
});
