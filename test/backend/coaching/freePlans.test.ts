import { getProductId } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { getUserReference } from '../../../functions/src/shared/userDocument';
import { createTestBackend, type TestUser } from '../../support/backend';
import {
  buyPaidPlan,
  createTestCoach,
  FREE_PLAN,
  PAID_PLAN,
  PLAN_LENGTH_MS,
  type TestCoach,
} from '../../support/coaching';

const backend = createTestBackend();
afterAll(() => backend.close());

let coach: TestCoach;
let member: TestUser;

beforeEach(async () => {
  [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
});

const startPlan = (planId = coach.freePlanId, buyer = member) =>
  buyer.api.subscriptions.startFreePlan({ coachId: coach.uid, planId, sharesDiary: true });
const readSubscription = async () => (await member.api.subscriptions.list())[0]?.subscription;

test('a double tap starts one period of a free plan', async () => {
  await Promise.allSettled([startPlan(), startPlan()]);
  const subscription = await readSubscription();
  expect(subscription).toMatchObject({ status: 'active', sharesDiary: true });
  expect(subscription?.expiresAt).toBe((subscription?.startedAt ?? 0) + PLAN_LENGTH_MS);
});

test('renewing in the last week keeps the remaining days', async () => {
  await startPlan();
  const expiresAt = (await readSubscription())?.expiresAt ?? 0;
  backend.services.clock.setTime(expiresAt - 2 * millisecondsInDay);
  await startPlan();
  expect((await readSubscription())?.expiresAt).toBe(expiresAt + PLAN_LENGTH_MS);
});

test('a paid plan replaces a longer free one, and renews on its own date', async () => {
  const plan = { ...FREE_PLAN, weeks: 12 } as const;
  await coach.api.coachAccount.savePlan({ planId: coach.freePlanId, plan });
  await startPlan();
  const selection = { coachId: coach.uid, planId: coach.paidPlanId };
  await member.api.subscriptions.checkPurchase({
    ...selection,
    productId: getProductId(PAID_PLAN),
  });
  await buyPaidPlan(backend, member, coach);

  const subscription = await readSubscription();
  expect(subscription?.planId).toBe(coach.paidPlanId);
  expect(subscription?.expiresAt).toBeLessThanOrEqual(
    backend.services.clock.now() + PLAN_LENGTH_MS,
  );
});

test('a paid plan cannot be started as a free one', async () => {
  await expect(startPlan(coach.paidPlanId)).rejects.toMatchObject({ reason: 'price_changed' });
});

test('a retired plan cannot be started', async () => {
  await coach.api.coachAccount.setPlanActive({ planId: coach.freePlanId, active: false });
  await expect(startPlan()).rejects.toMatchObject({ reason: 'plan_unavailable' });
});

test('a coach cannot subscribe to their own plan', async () => {
  await expect(startPlan(coach.freePlanId, coach)).rejects.toMatchObject({ reason: 'own_plan' });
});

test('a member without a verified address cannot start a plan', async () => {
  const buyer = await backend.createTestUser({ isEmailVerified: false });
  await expect(startPlan(coach.freePlanId, buyer)).rejects.toMatchObject({
    reason: 'email_not_verified',
  });
});

test('a blocked member cannot start a plan', async () => {
  await getUserReference(backend.firestore, coach.uid).set({ blockedUids: [member.uid] });
  await expect(startPlan()).rejects.toMatchObject({ reason: 'blocked' });
});

test('cancelling a free plan keeps its end date', async () => {
  await startPlan();
  const expiresAt = (await readSubscription())?.expiresAt;
  await member.api.subscriptions.cancelFreePlan({ coachId: coach.uid });
  expect(await readSubscription()).toMatchObject({ status: 'cancelled', expiresAt });
});

test('a paid plan is not marked cancelled while the store still bills it', async () => {
  await buyPaidPlan(backend, member, coach);
  await expect(
    member.api.subscriptions.cancelFreePlan({ coachId: coach.uid }),
  ).rejects.toMatchObject({ reason: 'managed_by_store' });
});
