import {
  type CoachApplication,
  type CoachPlanInput,
  type Entitlement,
  getProductId,
  getThreadId,
} from '@sorrel/domain';
import { millisecondsInWeek } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { signEntitlement } from '../../dev/billing/signEntitlement';
import { addQueryFields, getCoaches } from '../../functions/src/coaches/coachDocument';
import type { TestBackend, TestUser } from './backend';

export const TEST_APPLICATION: CoachApplication = {
  name: 'Anjali R.',
  kind: 'dietitian',
  headline: 'Home cooking, family portions and festival weeks.',
  bio: 'I help families keep the food they love while they work towards their goals.',
  credentials: 'Registered Dietitian, 2015',
  cuisines: ['indian'],
  languages: ['en', 'hi'],
  specialties: ['vegetarian'],
};

export const PAID_PLAN: CoachPlanInput = {
  title: 'Everyday balance',
  description: 'A weekly meal plan and check-in.',
  weeks: 4,
  priceUsd: 19,
};
export const FREE_PLAN: CoachPlanInput = { ...PAID_PLAN, title: 'First steps', priceUsd: 0 };
export const PLAN_LENGTH_MS = PAID_PLAN.weeks * millisecondsInWeek;

export interface TestCoach extends TestUser {
  paidPlanId: string;
  freePlanId: string;
}

/** Creates an approved coach who offers `PAID_PLAN` and `FREE_PLAN`. */
export async function createTestCoach(
  backend: TestBackend,
  overrides: Partial<CoachApplication> = {},
): Promise<TestCoach> {
  const user = await backend.createTestUser({ role: 'coach' });
  const [paidPlanId, freePlanId] = [randomUUID(), randomUUID()];
  const coach = addQueryFields({
    ...TEST_APPLICATION,
    ...overrides,
    userId: user.uid,
    status: 'approved',
    statusChangedAt: backend.services.clock.now(),
    plans: [
      { ...PAID_PLAN, id: paidPlanId, active: true, replacedAtByProductId: {} },
      { ...FREE_PLAN, id: freePlanId, active: true, replacedAtByProductId: {} },
    ],
    ratingSum: 0,
    ratingCount: 0,
  });
  await getCoaches(backend.firestore).doc(user.uid).set(coach);
  return { ...user, paidPlanId, freePlanId };
}

export function createEntitlement(
  backend: TestBackend,
  member: Pick<TestUser, 'uid'>,
  coach: TestCoach,
  overrides: Partial<Entitlement> = {},
): Entitlement {
  const now = backend.services.clock.now();
  return {
    transactionId: randomUUID(),
    memberId: member.uid,
    coachId: coach.uid,
    planId: coach.paidPlanId,
    productId: getProductId(PAID_PLAN),
    originalPurchaseAt: now,
    expiresAt: now + PLAN_LENGTH_MS,
    autoRenews: true,
    signedAt: now,
    ...overrides,
  };
}

/** Buys the coach's paid plan and returns the id of the chat thread. */
export async function buyPaidPlan(
  backend: TestBackend,
  member: TestUser,
  coach: TestCoach,
  sharesDiary = true,
): Promise<string> {
  const signedEntitlement = signEntitlement(createEntitlement(backend, member, coach));
  await member.api.subscriptions.mirrorEntitlement({ signedEntitlement, sharesDiary });
  return getThreadId(member.uid, coach.uid);
}
