import { pullRequestSchema, type PullResponse, pushRequestSchema } from '@sorrel/domain';

import { updateAuthorName } from '../community/updateAuthorName';
import { createRouter, memberProcedure } from '../trpc';
import { pushRecords } from './pushRecords';
import { pullRecords } from './readRecords';

/** The owner of every record is the verified caller: no input names an account. */
export const syncRouter = createRouter({
  push: memberProcedure.input(pushRequestSchema).mutation(async ({ ctx, input }) => {
    const response = await pushRecords(ctx, ctx.caller.uid, input.records);
    const hasProfile = input.records.some(({ type }) => type === 'profile');
    // A suspended member could otherwise still publish text, as the name on their comments.
    if (hasProfile && !ctx.caller.isSuspended) await updateAuthorName(ctx, ctx.caller.uid);
    return response;
  }),

  pull: memberProcedure
    .input(pullRequestSchema)
    .query(async ({ ctx, input }): Promise<PullResponse> => ({
      ...(await pullRecords(ctx.firestore, ctx.caller.uid, input.cursor)),
      serverTime: ctx.services.clock.now(),
    })),
});
