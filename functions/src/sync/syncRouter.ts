import { pullRequestSchema, pushRequestSchema } from '@sorrel/domain';

import { createRouter, memberProcedure } from '../trpc';
import { pushRecords } from './pushRecords';
import { pullRecords } from './readRecords';

/** The owner of every record is the verified caller: no input names an account. */
export const syncRouter = createRouter({
  push: memberProcedure
    .input(pushRequestSchema)
    .mutation(({ ctx, input }) => pushRecords(ctx, ctx.caller.uid, input.records)),

  pull: memberProcedure
    .input(pullRequestSchema)
    .query(({ ctx, input }) => pullRecords(ctx.firestore, ctx.caller.uid, input.cursor)),
});
