import { fitbitAuthorizationResponseSchema, stepRangeSchema } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';

import { enforceMemberRateLimit } from '../shared/rateLimit';
import { createRouter, memberProcedure } from '../trpc';
import {
  completeAuthorization,
  disconnectFitbit,
  getFitbitStatus,
  readFitbitSteps,
  startAuthorization,
} from './fitbitConnection';

const RATE_LIMIT = { name: 'fitbit', maxCount: 60, windowMs: millisecondsInHour };

const limitedProcedure = memberProcedure.use(async ({ ctx, next }) => {
  await enforceMemberRateLimit(ctx, ctx.caller.uid, RATE_LIMIT);
  return next();
});

export const fitbitRouter = createRouter({
  getStatus: memberProcedure.query(({ ctx }) => getFitbitStatus(ctx, ctx.caller.uid)),

  startAuthorization: limitedProcedure.mutation(({ ctx }) =>
    startAuthorization(ctx, ctx.caller.uid),
  ),

  completeAuthorization: limitedProcedure
    .input(fitbitAuthorizationResponseSchema)
    .mutation(({ ctx, input }) => completeAuthorization(ctx, ctx.caller.uid, input)),

  readSteps: limitedProcedure
    .input(stepRangeSchema)
    .query(({ ctx, input }) => readFitbitSteps(ctx, ctx.caller.uid, input)),

  disconnect: memberProcedure.mutation(({ ctx }) => disconnectFitbit(ctx, ctx.caller.uid)),
});
