import { toLocalDate } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';

import { grantModerator } from '../../../functions/scripts/grantModerator';
import { suspendAccount } from '../../../functions/src/moderation/suspensions';
import { createTestBackend, type TestUser } from '../../support/backend';
import { createClassInput, scheduleTestClass } from '../../support/classes';
import { buyPaidPlan, createTestCoach, TEST_APPLICATION } from '../../support/coaching';

const backend = createTestBackend();
const { clock } = backend.services;
const APPROVAL = { status: 'approved' } as const;
let moderator: TestUser;

beforeAll(async () => {
  moderator = await backend.createTestUser({ role: 'moderator' });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => backend.close());

async function createApplicantModerator() {
  const applicant = await backend.createTestUser();
  await applicant.api.coachAccount.submitApplication(TEST_APPLICATION);
  await grantModerator(backend.auth, applicant.email);
  return applicant;
}

test('does not list a coach again while their account is suspended', async () => {
  const coach = await createTestCoach(backend);
  await suspendAccount(backend, moderator.uid, coach.uid, 'spam');

  await expect(
    moderator.api.coachReview.decide({ coachId: coach.uid, decision: APPROVAL }),
  ).rejects.toMatchObject({ reason: 'subject_is_suspended' });
});

test('does not let an applicant who became a moderator approve themselves', async () => {
  const { uid, api } = await createApplicantModerator();

  await expect(api.coachReview.decide({ coachId: uid, decision: APPROVAL })).rejects.toMatchObject({
    reason: 'moderator_cannot_coach',
  });
});

test('keeps the role of a moderator whose earlier application is declined', async () => {
  const { uid, api } = await createApplicantModerator();
  const decision = { status: 'declined', reason: 'You moderate now' } as const;

  await moderator.api.coachReview.decide({ coachId: uid, decision });

  expect(await api.accountStatus.get()).toMatchObject({ role: 'moderator' });
});

test("closes the clients' data to a coach whose suspension failed before the role changed", async () => {
  const [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
  await buyPaidPlan(backend, member, coach);
  jest.spyOn(backend.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('Auth is down'));
  const decision = { status: 'suspended', reason: 'Unsafe advice' } as const;
  await expect(
    moderator.api.coachReview.decide({ coachId: coach.uid, decision }),
  ).rejects.toThrow();

  const today = toLocalDate(clock.now());
  const refusal = { reason: 'coach_unavailable' };
  await expect(coach.api.clients.list({ today })).rejects.toMatchObject(refusal);
  await expect(
    coach.api.clients.getDiaryDay({ memberId: member.uid, date: today }),
  ).rejects.toMatchObject(refusal);
});

test("cancels a coach's classes when a suspension that failed after the role changed is repeated", async () => {
  const coach = await createTestCoach(backend);
  const classId = await scheduleTestClass(
    coach,
    createClassInput(clock.now() + millisecondsInHour),
  );
  const setClaims = backend.auth.setCustomUserClaims.bind(backend.auth);
  const claimsSpy = jest.spyOn(backend.auth, 'setCustomUserClaims');
  claimsSpy.mockImplementationOnce(setClaims).mockImplementationOnce(async (uid, claims) => {
    await setClaims(uid, claims);
    throw new Error('response was lost');
  });
  await expect(suspendAccount(backend, moderator.uid, coach.uid, 'spam')).rejects.toThrow();

  await suspendAccount(backend, moderator.uid, coach.uid, 'spam');

  expect(await moderator.api.classes.get({ classId })).toMatchObject({ status: 'cancelled' });
});

test('lists approved coaches for a moderator, the most recently approved first', async () => {
  const earlierCoach = await createTestCoach(backend);
  clock.advanceBy(millisecondsInHour);
  const laterCoach = await createTestCoach(backend);

  const { items } = await moderator.api.coachReview.list({ status: 'approved' });

  expect(items[0]?.id).toBe(laterCoach.uid);
  expect(items.map(({ id }) => id)).toContain(earlierCoach.uid);
});
