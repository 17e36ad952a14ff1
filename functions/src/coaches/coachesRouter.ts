import {
  directoryFilterSchema,
  getDirectoryKey,
  getThreadId,
  namePrefixSchema,
  ratingSchema,
} from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';
import { pageCursorSchema, readPage } from '../shared/paging';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { getSubscriptions } from '../subscriptions/subscriptionDocument';
import { activeProcedure, createRouter, memberProcedure } from '../trpc';
import {
  addQueryFields,
  assertCoachApproved,
  type CoachDocument,
  getCoaches,
  queryByNamePrefix,
  readCoach,
} from './coachDocument';
import { toCoachDetail, toCoachSummary } from './coachViews';

export const DIRECTORY_PAGE_SIZE = 20;
const RATING_RATE_LIMIT = { name: 'coachRating', maxCount: 10, windowMs: millisecondsInDay };

function rateCoach(
  firestore: Firestore,
  memberId: string,
  coachId: string,
  rating: number,
): Promise<void> {
  const subscriptionReference = getSubscriptions(firestore).doc(getThreadId(memberId, coachId));
  return firestore.runTransaction(async (transaction) => {
    const subscription = (await transaction.get(subscriptionReference)).data();
    if (!subscription) {
      throw new ApiError('FORBIDDEN', 'not_subscribed', `caller never subscribed to ${coachId}`);
    }
    if (subscription.rating !== undefined) {
      throw new ApiError('CONFLICT', 'already_rated', `caller already rated ${coachId}`);
    }
    const coach = await readCoach(firestore, coachId, transaction);
    const totals = { ratingSum: coach.ratingSum + rating, ratingCount: coach.ratingCount + 1 };
    transaction.update(subscriptionReference, { rating });
    transaction.set(getCoaches(firestore).doc(coachId), addQueryFields({ ...coach, ...totals }));
  });
}

export const coachesRouter = createRouter({
  /** A search by `namePrefix` returns a single page, in the order of the names. */
  list: memberProcedure
    .input(
      directoryFilterSchema.extend({
        namePrefix: namePrefixSchema.optional(),
        cursor: pageCursorSchema.optional(),
      }),
    )
    .query(async ({ ctx, input }) => {
      const key = getDirectoryKey(input);
      const coaches = getCoaches(ctx.firestore).where('directoryKeys', 'array-contains', key);
      if (input.namePrefix) {
        const matches = queryByNamePrefix(coaches, input.namePrefix);
        const { docs } = await matches.limit(DIRECTORY_PAGE_SIZE).get();
        return { items: docs.map((snapshot) => toCoachSummary(snapshot.data())), nextCursor: null };
      }
      const { items, nextCursor } = await readPage(coaches, {
        sortField: 'rankScore',
        direction: 'desc',
        pageSize: DIRECTORY_PAGE_SIZE,
        cursor: input.cursor,
      });
      return {
        items: items.map((snapshot) => toCoachSummary(snapshot.data() as CoachDocument)),
        nextCursor,
      };
    }),

  get: memberProcedure
    .input(z.object({ coachId: documentIdSchema }))
    .query(async ({ ctx, input }) => {
      const coach = await readCoach(ctx.firestore, input.coachId);
      assertCoachApproved(coach);
      return toCoachDetail(coach);
    }),

  rate: activeProcedure
    .input(z.object({ coachId: documentIdSchema, rating: ratingSchema }))
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, RATING_RATE_LIMIT);
      await rateCoach(ctx.firestore, ctx.caller.uid, input.coachId, input.rating);
    }),
});
