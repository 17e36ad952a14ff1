import { type Entitlement, getProductId } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { randomBytes } from 'node:crypto';

import { signEntitlement } from '../../../dev/billing/signEntitlement';
import { createJwsEntitlementVerifier } from '../../../functions/src/subscriptions/createJwsEntitlementVerifier';
import { hasActivePaidSubscription } from '../../../functions/src/subscriptions/subscriptionDocument';
import { createTestBackend, type TestUser } from '../../support/backend';
import {
  buyPaidPlan,
  createEntitlement,
  createTestCoach,
  PAID_PLAN,
  PLAN_LENGTH_MS,
  type TestCoach,
} from '../../support/coaching';

const backend = createTestBackend();
afterAll(() => backend.close());
const { clock } = backend.services;

let coach: TestCoach;
let member: TestUser;
let entitlement: Entitlement;

beforeEach(async () => {
  [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
  entitlement = createEntitlement(backend, member, coach);
});

const sendSigned = (signedEntitlement: string, sender = member) =>
  sender.api.subscriptions.mirrorEntitlement({ signedEntitlement });
const sendEntitlement = (changes: Partial<Entitlement> = {}, sender = member) =>
  sendSigned(signEntitlement({ ...entitlement, ...changes }), sender);
const readSubscription = async () => (await member.api.subscriptions.list())[0]?.subscription;
const hasPaidAccess = () => hasActivePaidSubscription(backend.firestore, member.uid, clock.now());

describe('a refused entitlement creates no subscription', () => {
  async function expectRefusal(request: Promise<unknown>, reason: string) {
    await expect(request).rejects.toMatchObject({ reason });
    expect(await readSubscription()).toBeUndefined();
  }

  test('signed with another key', () =>
    expectRefusal(
      sendSigned(signEntitlement(entitlement, randomBytes(32).toString('hex'))),
      'entitlement_invalid',
    ));

  test('with an edited payload', () => {
    const [header, , signature] = signEntitlement(entitlement).split('.');
    const [, payload] = signEntitlement({ ...entitlement, expiresAt: 2 ** 45 }).split('.');
    return expectRefusal(sendSigned([header, payload, signature].join('.')), 'entitlement_invalid');
  });

  test('without a signature', () => {
    const header = Buffer.from('{"alg":"none"}').toString('base64url');
    const [, payload] = signEntitlement(entitlement).split('.');
    return expectRefusal(sendSigned(`${header}.${payload}.`), 'entitlement_invalid');
  });

  test('expired', () =>
    expectRefusal(sendEntitlement({ expiresAt: clock.now() }), 'entitlement_expired'));

  test('issued to another member', () =>
    expectRefusal(sendEntitlement({ memberId: 'another-member' }), 'entitlement_other_member'));

  test('for a cheaper product than the plan', () =>
    expectRefusal(
      sendEntitlement({ productId: getProductId({ weeks: 4, priceUsd: 9 }) }),
      'entitlement_wrong_product',
    ));

  test('with a transaction that another account has used', async () => {
    const firstBuyer = await backend.createTestUser();
    await sendEntitlement({ memberId: firstBuyer.uid }, firstBuyer);
    await expectRefusal(sendEntitlement(), 'entitlement_replayed');
  });

  test('with a transaction that a deleted account has used', async () => {
    await backend.firestore.doc(`purchaseTransactions/${entitlement.transactionId}`).set({});
    await expectRefusal(sendEntitlement(), 'entitlement_replayed');
  });
});

test('a verifier without a public key refuses a valid entitlement', async () => {
  const verifier = createJwsEntitlementVerifier(undefined);
  expect(await verifier.verify(signEntitlement(entitlement))).toBeNull();
});

test('a valid entitlement starts the subscription, with the diary private until allowed', async () => {
  await sendEntitlement();
  expect(await readSubscription()).toMatchObject({
    status: 'active',
    planTitle: PAID_PLAN.title,
    expiresAt: entitlement.expiresAt,
    sharesDiary: false,
  });
  expect(await hasPaidAccess()).toBe(true);
});

test('repeating an entitlement adds no time and notifies the coach once', async () => {
  await Promise.all([sendEntitlement(), sendEntitlement()]);
  await sendEntitlement();
  expect((await readSubscription())?.expiresAt).toBe(entitlement.expiresAt);
  expect((await coach.api.notices.list({})).items).toHaveLength(1);
});

test('a renewal extends the subscription and keeps the diary choice', async () => {
  await sendEntitlement();
  await member.api.subscriptions.setDiarySharing({ coachId: coach.uid, sharesDiary: true });
  clock.advanceBy(PLAN_LENGTH_MS);
  const expiresAt = entitlement.expiresAt + PLAN_LENGTH_MS;
  await sendEntitlement({ transactionId: 'renewal-1', expiresAt, signedAt: clock.now() });
  expect(await readSubscription()).toMatchObject({
    status: 'active',
    expiresAt,
    sharesDiary: true,
  });
});

test('an interrupted second purchase does not inherit diary sharing from the first', async () => {
  await buyPaidPlan(backend, member, coach, true);
  clock.advanceBy(PLAN_LENGTH_MS);
  await sendEntitlement(createEntitlement(backend, member, coach));
  expect(await readSubscription()).toMatchObject({ status: 'active', sharesDiary: false });
});

test('a cancelled subscription runs until expiresAt', async () => {
  await sendEntitlement();
  await sendEntitlement({ autoRenews: false, signedAt: entitlement.signedAt + 1 });
  expect((await readSubscription())?.status).toBe('cancelled');
  expect(await hasPaidAccess()).toBe(true);

  clock.setTime(entitlement.expiresAt);
  expect((await readSubscription())?.status).toBe('expired');
  expect(await hasPaidAccess()).toBe(false);
});

test('replaying the entitlement from before a cancellation is refused', async () => {
  await sendEntitlement({ autoRenews: false, signedAt: entitlement.signedAt + 1 });
  await expect(sendEntitlement()).rejects.toMatchObject({ reason: 'entitlement_replayed' });
  expect((await readSubscription())?.status).toBe('cancelled');
});

test('a purchase is honoured when the plan was retired before it was mirrored', async () => {
  await coach.api.coachAccount.setPlanActive({ planId: coach.paidPlanId, active: false });
  await sendEntitlement();
  expect((await readSubscription())?.status).toBe('active');
});

describe('after a price rise', () => {
  beforeEach(async () => {
    const plan = { ...PAID_PLAN, priceUsd: 29 } as const;
    await coach.api.coachAccount.savePlan({ planId: coach.paidPlanId, plan });
    clock.advanceBy(2 * millisecondsInDay);
  });

  test('an earlier buyer keeps the old price', async () => {
    await sendEntitlement();
    expect((await readSubscription())?.priceUsd).toBe(PAID_PLAN.priceUsd);
  });

  test('a new purchase at the old price is refused', async () => {
    await expect(sendEntitlement({ originalPurchaseAt: clock.now() })).rejects.toMatchObject({
      reason: 'entitlement_wrong_product',
    });
  });

  test('the purchase check stops a buyer who still sees the old price', async () => {
    const { coachId, planId, productId } = entitlement;
    await expect(
      member.api.subscriptions.checkPurchase({ coachId, planId, productId }),
    ).rejects.toMatchObject({ reason: 'price_changed' });
  });
});

test('a free plan that follows a cancelled paid plan survives a restore, and is not paid', async () => {
  await sendEntitlement({ autoRenews: false });
  clock.setTime(entitlement.expiresAt - millisecondsInDay);
  const selection = { coachId: coach.uid, planId: coach.freePlanId, sharesDiary: false };
  await member.api.subscriptions.startFreePlan(selection);
  await sendEntitlement({ autoRenews: false, signedAt: clock.now() });

  clock.setTime(entitlement.expiresAt);
  expect(await readSubscription()).toMatchObject({ status: 'active', planId: coach.freePlanId });
  expect(await hasPaidAccess()).toBe(false);
});
