import { type Entitlement, getProductId, listPaidPrices } from '@sorrel/domain';
import { millisecondsInWeek } from 'date-fns/constants';
import { v4 as createUuid } from 'uuid';

import type {
  Billing,
  BillingProduct,
  PurchaseResult,
  PurchaseSubject,
  StoreSubscription,
} from '@/services/billing/Billing';
import type { Clock } from '@/services/clock/Clock';

import { signEntitlement } from '../billing/signEntitlement';

type PurchaseOutcome = 'active' | 'expired' | 'refused' | 'cancelled' | 'pending';

/** Lets a developer try each outcome in the running app, by buying a plan at that price. */
const OUTCOME_BY_PRICE_USD: Partial<Record<number, PurchaseOutcome>> = {
  79: 'expired',
  119: 'refused',
};

const PRICES = new Map(listPaidPrices().map((price) => [getProductId(price), price]));

function getKey({ memberId, coachId, planId }: PurchaseSubject): string {
  return [memberId, coachId, planId].join('/');
}

function getPeriodMs(productId: string): number {
  return (PRICES.get(productId)?.weeks ?? 0) * millisecondsInWeek;
}

/** An in-memory store that charges nothing and signs entitlements with the dev key. */
export class FakeBilling implements Billing {
  /** Overrides the outcome of every purchase. */
  outcome: PurchaseOutcome | undefined;
  purchaseCount = 0;
  private readonly entitlements = new Map<string, Entitlement>();

  constructor(private readonly clock: Clock) {}

  async listProducts(productIds: readonly string[]): Promise<BillingProduct[]> {
    return [...PRICES]
      .filter(([productId]) => productIds.includes(productId))
      .map(([productId, { priceUsd }]) => ({ productId, displayPrice: `$${priceUsd}` }));
  }

  async purchase(productId: string, subject: PurchaseSubject): Promise<PurchaseResult> {
    const price = PRICES.get(productId);
    if (!price) return { status: 'unavailable' };
    const outcome = this.outcome ?? OUTCOME_BY_PRICE_USD[price.priceUsd] ?? 'active';
    if (outcome === 'refused' || outcome === 'cancelled') return { status: outcome };

    this.purchaseCount += 1;
    this.entitlements.delete(getKey(subject));
    const expiresAt = this.clock.now() + (outcome === 'expired' ? -1 : 1) * getPeriodMs(productId);
    const entitlement = this.saveState({ ...subject, productId, expiresAt, autoRenews: true });
    if (outcome === 'pending') return { status: 'pending' };
    return { status: 'purchased', signedEntitlement: signEntitlement(entitlement) };
  }

  restore(memberId: string): Promise<string[]> {
    return this.entitlement(memberId);
  }

  async entitlement(memberId: string): Promise<string[]> {
    return [...this.entitlements.values()]
      .filter((entitlement) => entitlement.memberId === memberId)
      .map((entitlement) => signEntitlement(entitlement));
  }

  /** Acts as a member who cancels, or resumes, on the store's page. */
  async manageSubscription(subscription: StoreSubscription): Promise<void> {
    this.saveState({ ...subscription, autoRenews: !subscription.autoRenews });
  }

  /** Bills one more period of every subscription that is not cancelled. */
  renewSubscriptions(): void {
    for (const entitlement of this.entitlements.values()) {
      const expiresAt = entitlement.expiresAt + getPeriodMs(entitlement.productId);
      if (entitlement.autoRenews) this.saveState({ ...entitlement, expiresAt });
    }
  }

  private saveState(subscription: StoreSubscription): Entitlement {
    const previous = this.entitlements.get(getKey(subscription));
    const now = this.clock.now();
    const isSamePeriod = previous?.expiresAt === subscription.expiresAt;
    const entitlement = {
      ...subscription,
      transactionId: isSamePeriod ? previous.transactionId : createUuid(),
      originalPurchaseAt: previous?.originalPurchaseAt ?? now,
      signedAt: Math.max(now, (previous?.signedAt ?? 0) + 1),
    };
    this.entitlements.set(getKey(subscription), entitlement);
    return entitlement;
  }
}
