import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { coachPlanInputSchema, isFreePlan, type PlanPrice } from './coachPlan';

/** Active subscriptions of one coach, and of one member. */
export const MAX_CLIENT_COUNT = 150;
export const MAX_COACH_COUNT = 10;

/** A plan that does not renew itself is "ending", and can be renewed, in its last days. */
const RENEWAL_WINDOW_DAYS = 7;

export const subscriptionSchema = coachPlanInputSchema
  .pick({ weeks: true, priceUsd: true })
  .extend({
    planId: z.string(),
    planTitle: z.string(),
    /** By the server's clock, when the response was created. */
    status: z.enum(['active', 'cancelled', 'expired']),
    startedAt: z.number(),
    expiresAt: z.number(),
    /** False for a free plan, and for a paid plan after its cancellation. */
    autoRenews: z.boolean(),
    isCancelled: z.boolean(),
    sharesDiary: z.boolean(),
  });
export type Subscription = z.infer<typeof subscriptionSchema>;
export type SubscriptionStatus = Subscription['status'];
export type SubscriptionTerm = Pick<Subscription, 'expiresAt' | 'autoRenews' | 'isCancelled'>;

/** The status is derived from the clock, so no scheduled job has to expire a subscription. */
export function getSubscriptionStatus(term: SubscriptionTerm, now: number): SubscriptionStatus {
  if (now >= term.expiresAt) return 'expired';
  return term.isCancelled ? 'cancelled' : 'active';
}

/** A cancelled subscription grants access until `expiresAt`. */
export function hasCoachingAccess(term: SubscriptionTerm, now: number): boolean {
  return getSubscriptionStatus(term, now) !== 'expired';
}

export function countRemainingDays(term: SubscriptionTerm, now: number): number {
  return Math.max(0, Math.ceil((term.expiresAt - now) / millisecondsInDay));
}

export function isTermEnding(term: SubscriptionTerm, now: number): boolean {
  return !term.autoRenews && countRemainingDays(term, now) <= RENEWAL_WINDOW_DAYS;
}

/**
 * A member has one plan with a coach at a time, and never pays for two at once. A paid plan can
 * replace a free one at any time.
 */
export function canStartPlan(
  plan: PlanPrice,
  current: (SubscriptionTerm & PlanPrice) | undefined,
  now: number,
): boolean {
  if (current === undefined || (isFreePlan(current) && !isFreePlan(plan))) return true;
  return !hasCoachingAccess(current, now) || isTermEnding(current, now);
}

export const ENTITLEMENT_AUDIENCE = 'sorrel-coaching';
export const ENTITLEMENT_ALGORITHM = 'ES256';
export const signedEntitlementSchema = z.string().min(1).max(8192);

const identifierSchema = z.string().regex(/^[\w.:-]{1,128}$/);

/** The payload of a signed entitlement. Times are epoch milliseconds. */
export const entitlementSchema = z.object({
  /** Identifies one billing period; each renewal has a new one. */
  transactionId: identifierSchema,
  memberId: identifierSchema,
  coachId: identifierSchema,
  planId: identifierSchema,
  productId: identifierSchema,
  /** When the member last subscribed; an automatic renewal keeps it. */
  originalPurchaseAt: z.int(),
  expiresAt: z.int(),
  autoRenews: z.boolean(),
  /** When the store refunded or revoked this transaction. */
  revokedAt: z.int().optional(),
  /** Orders the states of one subscription. */
  signedAt: z.int(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
