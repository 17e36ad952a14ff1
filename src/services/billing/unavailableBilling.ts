import type { Billing } from './Billing';

/** The adapter of a release without a store integration: it sells nothing, and free plans work. */
export const unavailableBilling: Billing = {
  listProducts: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'unavailable' }),
  restore: () => Promise.resolve([]),
  entitlement: () => Promise.resolve([]),
  manageSubscription: () => Promise.resolve(),
};
