import { getProductId, getThreadId, signedEntitlementSchema } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { createRouter, memberProcedure, verifiedProcedure } from '../trpc';
import { cancelFreePlan, startFreePlan } from './freePlans';
import { mirrorEntitlement, verifyEntitlement } from './mirrorEntitlement';
import { readPurchasablePlan } from './purchaseCheck';
import { revokeEntitlement } from './revokeEntitlement';
import { getSubscriptions, readParticipantSubscription } from './subscriptionDocument';
import { readChatThreads } from './subscriptionViews';

const MAX_LISTED_SUBSCRIPTION_COUNT = 30;
const PURCHASE_RATE_LIMIT = { name: 'purchase', maxCount: 120, windowMs: millisecondsInHour };

const coachInputSchema = z.object({ coachId: documentIdSchema });
const planInputSchema = coachInputSchema.extend({ planId: documentIdSchema });

export const subscriptionsRouter = createRouter({
  /** The caller's subscriptions as a member, the latest expiry first. */
  list: memberProcedure.query(async ({ ctx }) => {
    const { docs } = await getSubscriptions(ctx.firestore)
      .where('memberId', '==', ctx.caller.uid)
      .orderBy('expiresAt', 'desc')
      .limit(MAX_LISTED_SUBSCRIPTION_COUNT)
      .get();
    const subscriptions = docs.map((snapshot) => snapshot.data());
    return readChatThreads(ctx.firestore, subscriptions, ctx.caller.uid, ctx.services.clock.now());
  }),

  /** Refuses a purchase that would fail, before the store charges for it. */
  checkPurchase: verifiedProcedure
    .input(planInputSchema.extend({ productId: z.string().max(128) }))
    .query(async ({ ctx, input }) => {
      const plan = await readPurchasablePlan(ctx, { ...input, memberId: ctx.caller.uid });
      if (getProductId(plan) !== input.productId) {
        throw new ApiError('CONFLICT', 'price_changed', `plan is sold as ${getProductId(plan)}`);
      }
      return null;
    }),

  startFreePlan: verifiedProcedure
    .input(planInputSchema.extend({ sharesDiary: z.boolean() }))
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, PURCHASE_RATE_LIMIT);
      await startFreePlan(ctx, { ...input, memberId: ctx.caller.uid }, input.sharesDiary);
    }),

  mirrorEntitlement: verifiedProcedure
    .input(
      z.object({ signedEntitlement: signedEntitlementSchema, sharesDiary: z.boolean().optional() }),
    )
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, PURCHASE_RATE_LIMIT);
      const entitlement = await verifyEntitlement(ctx, input.signedEntitlement);
      if (entitlement.memberId !== ctx.caller.uid) {
        throw new ApiError('FORBIDDEN', 'entitlement_other_member', 'memberId is not caller.uid');
      }
      if (entitlement.revokedAt !== undefined) {
        await revokeEntitlement(ctx, entitlement);
        throw new ApiError('FORBIDDEN', 'entitlement_expired', 'entitlement has revokedAt');
      }
      await mirrorEntitlement(ctx, entitlement, input.sharesDiary);
    }),

  cancelFreePlan: memberProcedure
    .input(coachInputSchema)
    .mutation(({ ctx, input }) => cancelFreePlan(ctx, ctx.caller.uid, input.coachId)),

  setDiarySharing: memberProcedure
    .input(coachInputSchema.extend({ sharesDiary: z.boolean() }))
    .mutation(async ({ ctx, input }) => {
      const threadId = getThreadId(ctx.caller.uid, input.coachId);
      await readParticipantSubscription(ctx.firestore, ctx.caller.uid, threadId);
      await getSubscriptions(ctx.firestore)
        .doc(threadId)
        .update({ sharesDiary: input.sharesDiary, changedAt: ctx.services.clock.now() });
    }),
});
