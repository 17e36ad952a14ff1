import { type Entitlement, getThreadId } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import { randomBytes, randomUUID } from 'node:crypto';

import { signEntitlement } from '../../../dev/billing/signEntitlement';
import { getCoaches } from '../../../functions/src/coaches/coachDocument';
import { DELIVERY_RATE_LIMIT } from '../../../functions/src/subscriptions/billingRouter';
import { createJwsEntitlementVerifier } from '../../../functions/src/subscriptions/createJwsEntitlementVerifier';
import { getPurchases } from '../../../functions/src/subscriptions/purchaseTransactions';
import {
  getSubscriptions,
  hasActivePaidSubscription,
} from '../../../functions/src/subscriptions/subscriptionDocument';
import { createTestBackend, type TestUser } from '../../support/backend';
import {
  createEntitlement,
  createTestCoach,
  PLAN_LENGTH_MS,
  type TestCoach,
} from '../../support/coaching';

const backend = createTestBackend();
afterAll(() => backend.close());
afterEach(() => jest.restoreAllMocks());
const { clock } = backend.services;

let coach: TestCoach;
let member: TestUser;
let purchase: Entitlement;
let renewal: Entitlement;

beforeEach(async () => {
  [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
  purchase = createEntitlement(backend, member, coach);
  renewal = {
    ...purchase,
    transactionId: randomUUID(),
    expiresAt: purchase.expiresAt + PLAN_LENGTH_MS,
    signedAt: purchase.signedAt + 1,
  };
});

const createRefund = (entitlement: Entitlement): Entitlement => ({
  ...entitlement,
  revokedAt: purchase.signedAt + 5,
  signedAt: purchase.signedAt + 5,
});
const deliverEntitlement = (entitlement: Entitlement, privateKeyHex?: string) =>
  backend
    .createCaller()
    .billing.deliverEntitlement({ signedEntitlement: signEntitlement(entitlement, privateKeyHex) });
const mirrorFromApp = (entitlement: Entitlement, sharesDiary?: boolean) =>
  member.api.subscriptions.mirrorEntitlement({
    signedEntitlement: signEntitlement(entitlement),
    sharesDiary,
  });
const readSubscription = async () => (await member.api.subscriptions.list())[0]?.subscription;
const hasPaidAccess = () => hasActivePaidSubscription(backend.firestore, member.uid, clock.now());

/** A state that is older than the mirrored one is refused, which the billing server ignores. */
async function deliverInOrder(entitlements: Entitlement[]) {
  for (const entitlement of entitlements) {
    await deliverEntitlement(entitlement).catch((error) => {
      if (error.reason !== 'entitlement_replayed') throw error;
    });
  }
}

const DELIVERY_ORDERS = ['012', '021', '102', '120', '201', '210'];
const applyOrder = (order: string, entitlements: Entitlement[]) =>
  [...order].map((index) => entitlements[Number(index)]!);

test('a renewal extends the plan without the app, and keeps the diary choice', async () => {
  await mirrorFromApp(purchase, true);
  await deliverEntitlement(renewal);
  expect(await readSubscription()).toMatchObject({
    expiresAt: renewal.expiresAt,
    sharesDiary: true,
  });
});

test('a refund, delivered twice, ends the plan', async () => {
  await mirrorFromApp(purchase);
  await deliverEntitlement(createRefund(purchase));
  await deliverEntitlement(createRefund(purchase));
  expect([(await readSubscription())?.status, await hasPaidAccess()]).toEqual(['expired', false]);
});

test('a refund that the app reports ends the plan', async () => {
  await mirrorFromApp(purchase);
  await expect(mirrorFromApp(createRefund(purchase))).rejects.toMatchObject({
    reason: 'entitlement_expired',
  });
  expect(await hasPaidAccess()).toBe(false);
});

test('a member cannot restore a refunded purchase', async () => {
  await deliverInOrder([purchase, createRefund(purchase)]);
  await expect(mirrorFromApp(purchase, true)).rejects.toMatchObject({
    reason: 'entitlement_replayed',
  });
});

test.each(DELIVERY_ORDERS)('a refunded renewal grants no time, in order %s', async (order) => {
  await deliverInOrder(applyOrder(order, [purchase, renewal, createRefund(renewal)]));
  clock.setTime(purchase.expiresAt);
  expect(await hasPaidAccess()).toBe(false);
});

test.each(DELIVERY_ORDERS)('a renewal outlasts an earlier refund, in order %s', async (order) => {
  await deliverInOrder(applyOrder(order, [purchase, renewal, createRefund(purchase)]));
  expect((await readSubscription())?.expiresAt).toBe(renewal.expiresAt);
});

test.each(DELIVERY_ORDERS)('a reversed refund restores the plan, in order %s', async (order) => {
  const refund = createRefund(purchase);
  const reversal = { ...purchase, signedAt: refund.signedAt + 1 };
  await deliverInOrder(applyOrder(order, [purchase, refund, reversal]));
  expect((await readSubscription())?.expiresAt).toBe(purchase.expiresAt);
});

test('a refund ends a renewal after a later state of the previous period', async () => {
  const resignedPurchase = { ...purchase, signedAt: renewal.signedAt + 1 };
  await deliverInOrder([purchase, renewal, resignedPurchase, createRefund(renewal)]);
  clock.setTime(purchase.expiresAt);
  expect(await hasPaidAccess()).toBe(false);
});

test('a refund ends a subscription that version 1.0.0 stored without transactionId', async () => {
  await mirrorFromApp(purchase);
  await getSubscriptions(backend.firestore)
    .doc(getThreadId(member.uid, coach.uid))
    .update({ transactionId: FieldValue.delete(), changedAt: FieldValue.delete() });
  await deliverEntitlement(createRefund(purchase));
  expect(await hasPaidAccess()).toBe(false);
});

test('a free plan that follows a refunded one continues', async () => {
  await mirrorFromApp({ ...purchase, autoRenews: false });
  clock.setTime(purchase.expiresAt - millisecondsInDay);
  const selection = { coachId: coach.uid, planId: coach.freePlanId, sharesDiary: false };
  await member.api.subscriptions.startFreePlan(selection);
  await deliverEntitlement(createRefund(purchase));
  expect([(await readSubscription())?.status, await hasPaidAccess()]).toEqual(['active', false]);
});

test('the diary choice is saved when the billing server delivers a purchase first', async () => {
  await deliverEntitlement({ ...purchase, signedAt: purchase.signedAt + 1 });
  await mirrorFromApp(purchase, true);
  expect((await readSubscription())?.sharesDiary).toBe(true);
});

test('an entitlement signed with another key is refused', async () => {
  await expect(deliverEntitlement(purchase, randomBytes(32).toString('hex'))).rejects.toMatchObject(
    { reason: 'entitlement_invalid' },
  );
});

test('a deployment without a public key refuses every delivery', async () => {
  jest
    .spyOn(backend.services.entitlementVerifier, 'verify')
    .mockImplementation(createJwsEntitlementVerifier(undefined).verify);
  await expect(deliverEntitlement(purchase)).rejects.toMatchObject({
    reason: 'entitlement_invalid',
  });
});

test('a renewal for a deleted account is refused', async () => {
  await backend.auth.deleteUser(member.uid);
  await expect(deliverEntitlement(renewal)).rejects.toMatchObject({ reason: 'not_found' });
});

test("a refund does not store a deleted coach's id again", async () => {
  await getCoaches(backend.firestore).doc(coach.uid).delete();
  await expect(deliverEntitlement(createRefund(renewal))).rejects.toMatchObject({
    reason: 'coach_unavailable',
  });
  const snapshot = await getPurchases(backend.firestore).doc(renewal.transactionId).get();
  expect(snapshot.exists).toBe(false);
});

test('repeats of one state are rate-limited, without blocking its refund', async () => {
  await deliverInOrder(Array(DELIVERY_RATE_LIMIT.maxCount).fill(purchase));
  await expect(deliverEntitlement(purchase)).rejects.toMatchObject({ reason: 'rate_limited' });
  await deliverEntitlement(createRefund(purchase));
  expect(await hasPaidAccess()).toBe(false);
});
