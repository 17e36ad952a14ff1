import { millisecondsInDay } from 'date-fns/constants';

import { canStartPlan, getSubscriptionStatus, hasCoachingAccess } from './subscription';

const EXPIRES_AT = Date.UTC(2027, 2, 10);
const PAID_PRICE = { weeks: 4, priceUsd: 19 } as const;
const FREE_PRICE = { weeks: 4, priceUsd: 0 } as const;
const renewingTerm = { ...PAID_PRICE, expiresAt: EXPIRES_AT, autoRenews: true, isCancelled: false };
const cancelledTerm = {
  ...PAID_PRICE,
  expiresAt: EXPIRES_AT,
  autoRenews: false,
  isCancelled: true,
};

test('a subscription expires at exactly expiresAt', () => {
  expect(getSubscriptionStatus(renewingTerm, EXPIRES_AT - 1)).toBe('active');
  expect(getSubscriptionStatus(renewingTerm, EXPIRES_AT)).toBe('expired');
});

test('a cancelled subscription grants access until expiresAt', () => {
  expect(getSubscriptionStatus(cancelledTerm, EXPIRES_AT - 1)).toBe('cancelled');
  expect(hasCoachingAccess(cancelledTerm, EXPIRES_AT - 1)).toBe(true);
  expect(hasCoachingAccess(cancelledTerm, EXPIRES_AT)).toBe(false);
});

test('a second plan cannot start while the first renews itself', () => {
  expect(canStartPlan(PAID_PRICE, renewingTerm, EXPIRES_AT - 1)).toBe(false);
});

test('a plan that does not renew itself can be followed by another in its last week', () => {
  expect(canStartPlan(PAID_PRICE, cancelledTerm, EXPIRES_AT - 8 * millisecondsInDay)).toBe(false);
  expect(canStartPlan(PAID_PRICE, cancelledTerm, EXPIRES_AT - 7 * millisecondsInDay)).toBe(true);
});

test('only a paid plan can replace a free one before its last week', () => {
  const freeTerm = { ...cancelledTerm, ...FREE_PRICE, isCancelled: false };
  const now = EXPIRES_AT - 20 * millisecondsInDay;
  expect(canStartPlan(PAID_PRICE, freeTerm, now)).toBe(true);
  expect(canStartPlan(FREE_PRICE, freeTerm, now)).toBe(false);
});
