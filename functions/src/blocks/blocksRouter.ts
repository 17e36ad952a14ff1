import type { Person } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { assertOtherAccount, uidSchema } from '../account/otherAccount';
import { readPublicName } from '../community/publicName';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { createRouter, memberProcedure } from '../trpc';
import { readBlockedUids } from './blockedMembers';
import { blockMember, unblockMember } from './blockList';

const BLOCK_RATE_LIMIT = { name: 'block', maxCount: 100, windowMs: millisecondsInHour };

const personInputSchema = z.object({ personId: uidSchema });

/** Blocking protects the caller, so neither a suspension nor an unverified address prevents it. */
export const blocksRouter = createRouter({
  /** The most recently blocked first. */
  list: memberProcedure.query(async ({ ctx: { firestore, caller } }): Promise<Person[]> => {
    const blockedUids = (await readBlockedUids(firestore, caller.uid)).reverse();
    return Promise.all(
      blockedUids.map(async (id) => ({ id, name: await readPublicName(firestore, id) })),
    );
  }),

  add: memberProcedure.input(personInputSchema).mutation(async ({ ctx, input }) => {
    await enforceMemberRateLimit(ctx, ctx.caller.uid, BLOCK_RATE_LIMIT);
    await assertOtherAccount(ctx.auth, ctx.caller.uid, input.personId);
    await blockMember(ctx.firestore, ctx.caller.uid, input.personId);
  }),

  remove: memberProcedure
    .input(personInputSchema)
    .mutation(({ ctx, input }) => unblockMember(ctx.firestore, ctx.caller.uid, input.personId)),
});
