import type { Entitlement } from '@sorrel/domain';

export interface BillingProduct {
  productId: string;
  /** The price in the currency of the member's store, formatted by the store. */
  displayPrice: string;
}

/** What a purchase is for. The signed entitlement repeats it, which binds the two together. */
export type PurchaseSubject = Pick<Entitlement, 'memberId' | 'coachId' | 'planId'>;

export type StoreSubscription = PurchaseSubject &
  Pick<Entitlement, 'productId' | 'expiresAt' | 'autoRenews'>;

export type PurchaseResult =
  | { status: 'purchased'; signedEntitlement: string }
  /** `pending`: the store awaits approval; `entitlement` reports the purchase once it completes. */
  | { status: 'pending' | 'cancelled' | 'refused' | 'unavailable' };

/** The app store's billing. The app never trusts an entitlement: the server verifies each one. */
export interface Billing {
  /** Resolves to the products that can be bought; none when billing is unavailable. */
  listProducts(productIds: readonly string[]): Promise<BillingProduct[]>;
  purchase(productId: string, subject: PurchaseSubject): Promise<PurchaseResult>;
  /** As `entitlement`, after a refresh from the store that may ask the member to sign in. */
  restore(memberId: string): Promise<string[]>;
  /** Resolves to the newest signed entitlement of each subscription, without prompting. */
  entitlement(memberId: string): Promise<string[]>;
  /** Opens the store's page for cancelling or resuming, and resolves when the member returns. */
  manageSubscription(subscription: StoreSubscription): Promise<void>;
}
