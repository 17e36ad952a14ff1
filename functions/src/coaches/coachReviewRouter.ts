import { coachDecisionSchema, coachStatusSchema, namePrefixSchema } from '@sorrel/domain';
import { z } from 'zod';

import { documentIdSchema } from '../shared/documentId';
import { pageCursorSchema, readPage } from '../shared/paging';
import { createRouter, moderatorProcedure } from '../trpc';
import { type CoachDocument, getCoaches, queryByNamePrefix } from './coachDocument';
import { applyCoachDecision } from './coachReview';
import { toCoachAccount } from './coachViews';

const PAGE_SIZE = 20;
const MAX_PENDING_COUNT = 1000;

const listInputSchema = z.object({
  status: coachStatusSchema,
  namePrefix: namePrefixSchema.optional(),
  cursor: pageCursorSchema.optional(),
});

export const coachReviewRouter = createRouter({
  /** A search by `namePrefix` returns a single page. */
  list: moderatorProcedure.input(listInputSchema).query(async ({ ctx, input }) => {
    const coaches = getCoaches(ctx.firestore).where('status', '==', input.status);
    if (input.namePrefix) {
      const { docs } = await queryByNamePrefix(coaches, input.namePrefix).limit(PAGE_SIZE).get();
      return { items: docs.map((snapshot) => toCoachAccount(snapshot.data())), nextCursor: null };
    }
    const { items, nextCursor } = await readPage(coaches, {
      sortField: 'statusChangedAt',
      // The applicant who has waited longest comes first.
      direction: input.status === 'pending' ? 'asc' : 'desc',
      pageSize: PAGE_SIZE,
      cursor: input.cursor,
    });
    return {
      items: items.map((snapshot) => toCoachAccount(snapshot.data() as CoachDocument)),
      nextCursor,
    };
  }),

  countPending: moderatorProcedure.query(async ({ ctx }) => {
    const pending = getCoaches(ctx.firestore).where('status', '==', 'pending');
    return (await pending.limit(MAX_PENDING_COUNT).count().get()).data().count;
  }),

  decide: moderatorProcedure
    .input(z.object({ coachId: documentIdSchema, decision: coachDecisionSchema }))
    .mutation(({ ctx, input }) =>
      applyCoachDecision(ctx, ctx.caller.uid, input.coachId, input.decision),
    ),
});
