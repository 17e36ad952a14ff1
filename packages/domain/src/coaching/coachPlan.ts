import { z } from 'zod';

export const PLAN_WEEK_OPTIONS = [4, 8, 12] as const;
/** List prices for the whole length of a plan. The store supplies each localized price. */
export const PRICE_TIERS_USD = [0, 9, 12, 15, 19, 29, 49, 79, 119] as const;

export const COACH_PLAN_LIMITS = {
  title: { min: 3, max: 60 },
  description: { min: 10, max: 400 },
  activeCount: 5,
  totalCount: 30,
} as const;

export const coachPlanInputSchema = z.object({
  title: z.string().trim().min(COACH_PLAN_LIMITS.title.min).max(COACH_PLAN_LIMITS.title.max),
  description: z
    .string()
    .trim()
    .min(COACH_PLAN_LIMITS.description.min)
    .max(COACH_PLAN_LIMITS.description.max),
  weeks: z.literal(PLAN_WEEK_OPTIONS),
  priceUsd: z.literal(PRICE_TIERS_USD),
});
export type CoachPlanInput = z.infer<typeof coachPlanInputSchema>;
export type PlanPrice = Pick<CoachPlanInput, 'weeks' | 'priceUsd'>;

export const coachPlanSchema = coachPlanInputSchema.extend({
  id: z.string(),
  /** A retired plan is not sold, but its subscriptions continue. */
  active: z.boolean(),
});
export type CoachPlan = z.infer<typeof coachPlanSchema>;

export function isFreePlan({ priceUsd }: PlanPrice): boolean {
  return priceUsd === 0;
}

/** Returns the store product that sells a paid plan. A store fixes both price and period. */
export function getProductId({ priceUsd, weeks }: PlanPrice): string {
  return `coaching_${priceUsd}usd_${weeks}w`;
}

export function listPaidPrices(): PlanPrice[] {
  return PRICE_TIERS_USD.flatMap((priceUsd) =>
    PLAN_WEEK_OPTIONS.map((weeks) => ({ priceUsd, weeks })),
  ).filter((price) => !isFreePlan(price));
}

export function findLowestPricedPlan(plans: readonly CoachPlan[]): CoachPlan | undefined {
  return plans
    .filter(({ active }) => active)
    .sort((left, right) => left.priceUsd - right.priceUsd)[0];
}
