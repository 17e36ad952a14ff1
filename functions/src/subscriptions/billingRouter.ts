import { signedEntitlementSchema } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { findAccount } from '../account/otherAccount';
import { ApiError } from '../shared/ApiError';
import { hashParts } from '../shared/hashParts';
import { enforceAnonymousRateLimit } from '../shared/rateLimit';
import { createRouter, publicProcedure } from '../trpc';
import { mirrorEntitlement, verifyEntitlement } from './mirrorEntitlement';
import { revokeEntitlement } from './revokeEntitlement';

export const DELIVERY_RATE_LIMIT = {
  name: 'entitlementDelivery',
  maxCount: 10,
  windowMs: millisecondsInHour,
};

/** Called by the operator's billing server. The entitlement's signature is its only credential. */
export const billingRouter = createRouter({
  deliverEntitlement: publicProcedure
    .input(z.object({ signedEntitlement: signedEntitlementSchema }))
    .mutation(async ({ ctx, input }) => {
      const entitlement = await verifyEntitlement(ctx, input.signedEntitlement);
      const { transactionId, signedAt, memberId, revokedAt } = entitlement;
      // Counted for each state, so that a member who replays their own cannot block its refund.
      const stateHash = hashParts(transactionId, String(signedAt), String(revokedAt));
      await enforceAnonymousRateLimit(ctx, stateHash, DELIVERY_RATE_LIMIT);
      // A store keeps renewing after an account is deleted, which must not store its id again.
      if (!(await findAccount(ctx.auth, memberId))) {
        throw new ApiError('NOT_FOUND', 'not_found', 'no account has entitlement.memberId');
      }
      await (revokedAt === undefined ? mirrorEntitlement : revokeEntitlement)(ctx, entitlement);
    }),
});
