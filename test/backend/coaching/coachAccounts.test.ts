import { COACH_PLAN_LIMITS, type CoachDecision } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import { SAMPLE_IMAGE } from '../../../dev/services/FakeImageService';
import { grantModerator } from '../../../functions/scripts/grantModerator';
import { createTestBackend, type TestUser } from '../../support/backend';
import { buyPaidPlan, createTestCoach, PAID_PLAN, TEST_APPLICATION } from '../../support/coaching';

const backend = createTestBackend();
afterAll(() => backend.close());

const SUSPENSION = { status: 'suspended', reason: 'Unsafe advice' } as const;
let moderator: TestUser;

beforeAll(async () => {
  moderator = await backend.createTestUser({ role: 'moderator' });
});

const sendDecision = (coach: TestUser, decision: CoachDecision, sender = moderator) =>
  sender.api.coachReview.decide({ coachId: coach.uid, decision });
const createPlan = (coach: TestUser, planId: string = randomUUID()) =>
  coach.api.coachAccount.savePlan({ planId, plan: PAID_PLAN });

async function createApplicant(name = TEST_APPLICATION.name) {
  const applicant = await backend.createTestUser();
  await applicant.api.coachAccount.submitApplication({ ...TEST_APPLICATION, name });
  return applicant;
}

test('an applicant is neither a coach nor visible to members', async () => {
  const applicant = await createApplicant();
  await expect(createPlan(applicant)).rejects.toMatchObject({ reason: 'role_required' });
  await expect(moderator.api.coaches.get({ coachId: applicant.uid })).rejects.toMatchObject({
    reason: 'coach_unavailable',
  });
});

test('an applicant cannot approve their own application', async () => {
  const applicant = await createApplicant();
  await expect(sendDecision(applicant, { status: 'approved' }, applicant)).rejects.toMatchObject({
    reason: 'role_required',
  });
});

test('approval sets the role claim, which applies to the token already in use', async () => {
  const applicant = await createApplicant();
  await sendDecision(applicant, { status: 'approved' });
  await createPlan(applicant);
  expect((await backend.auth.getUser(applicant.uid)).customClaims).toEqual({ role: 'coach' });
});

test('a declined applicant sees the reason and can apply again', async () => {
  const applicant = await createApplicant();
  await sendDecision(applicant, { status: 'declined', reason: 'Add your licence number' });
  expect(await applicant.api.coachAccount.get()).toMatchObject({
    status: 'declined',
    decisionReason: 'Add your licence number',
  });

  await applicant.api.coachAccount.submitApplication(TEST_APPLICATION);
  expect((await applicant.api.coachAccount.get())?.status).toBe('pending');
});

test('a second moderator cannot decline an application that is already approved', async () => {
  const applicant = await createApplicant();
  await sendDecision(applicant, { status: 'approved' });
  await expect(
    sendDecision(applicant, { status: 'declined', reason: 'Incomplete' }),
  ).rejects.toMatchObject({ reason: 'already_decided' });
});

test('a moderator finds a coach by the start of the name, without case or accents', async () => {
  await createApplicant('Lucía M.');
  const { items } = await moderator.api.coachReview.list({
    status: 'pending',
    namePrefix: 'LUCIA',
  });
  expect(items.map(({ name }) => name)).toEqual(['Lucía M.']);
});

describe('suspension', () => {
  let coach: TestUser;
  let member: TestUser;
  let threadId: string;

  beforeAll(async () => {
    const activeCoach = await createTestCoach(backend, { cuisines: ['korean'] });
    member = await backend.createTestUser();
    threadId = await buyPaidPlan(backend, member, activeCoach);
    await sendDecision(activeCoach, SUSPENSION);
    coach = activeCoach;
  });

  test('removes the role', async () => {
    await expect(createPlan(coach)).rejects.toMatchObject({ reason: 'role_required' });
  });

  test('removes the listing', async () => {
    expect((await member.api.coaches.list({ cuisine: 'korean' })).items).toEqual([]);
  });

  test("ends the coach's access to the chats", async () => {
    await expect(coach.api.chat.poll({ threadId })).rejects.toMatchObject({ code: 'FORBIDDEN' });
    await expect(
      coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'Hi' }),
    ).rejects.toMatchObject({ reason: 'coach_unavailable' });
    expect(await coach.api.chat.getThreads({ threadIds: [threadId] })).toEqual([]);
  });

  test('notifies the clients', async () => {
    expect((await member.api.notices.list({})).items).toHaveLength(1);
  });
});

test('a suspended coach cannot apply again, but can be reinstated', async () => {
  const coach = await createTestCoach(backend, { cuisines: ['japanese'] });
  await sendDecision(coach, SUSPENSION);
  await expect(coach.api.coachAccount.submitApplication(TEST_APPLICATION)).rejects.toMatchObject({
    reason: 'already_applied',
  });

  await sendDecision(coach, { status: 'approved' });
  expect((await coach.api.coaches.list({ cuisine: 'japanese' })).items).toHaveLength(1);
});

test('a profile edit cannot change reviewed or server-owned fields', async () => {
  const coach = await createTestCoach(backend, { kind: 'trainer' });
  const edit = { ...TEST_APPLICATION, name: 'Anjali Rao', ratingSum: 500, ratingCount: 100 };
  await coach.api.coachAccount.updateProfile(edit);
  expect(await coach.api.coachAccount.get()).toMatchObject({
    name: 'Anjali Rao',
    kind: 'trainer',
    ratingCount: 0,
  });
});

test('replacing a photo deletes the previous one', async () => {
  const coach = await createTestCoach(backend);
  await coach.api.coachAccount.setPhoto({ photo: SAMPLE_IMAGE.base64 });
  await coach.api.coachAccount.setPhoto({ photo: SAMPLE_IMAGE.base64 });

  const { photoId } = await coach.api.coaches.get({ coachId: coach.uid });
  const { docs } = await backend.firestore
    .collection('photos')
    .where('ownerId', '==', coach.uid)
    .get();
  expect(docs.map(({ id }) => id)).toEqual([photoId]);
});

test('a profile edit passes the word filter', async () => {
  const coach = await createTestCoach(backend);
  const edit = { ...TEST_APPLICATION, headline: 'No more shit diets, ever.' };
  await expect(coach.api.coachAccount.updateProfile(edit)).rejects.toMatchObject({
    reason: 'blocked_word',
  });
});

test("a coach cannot retire another coach's plan", async () => {
  const [owner, otherCoach] = [await createTestCoach(backend), await createTestCoach(backend)];
  await expect(
    otherCoach.api.coachAccount.setPlanActive({ planId: owner.paidPlanId, active: false }),
  ).rejects.toMatchObject({ reason: 'plan_unavailable' });
});

test('a coach offers a limited number of plans at once', async () => {
  const coach = await createTestCoach(backend);
  for (let count = 2; count < COACH_PLAN_LIMITS.activeCount; count += 1) await createPlan(coach);
  await expect(createPlan(coach)).rejects.toMatchObject({ reason: 'too_many_active_plans' });
});

test('the operator script makes a member a moderator', async () => {
  const member = await backend.createTestUser();
  await grantModerator(backend.auth, ` ${member.email.toUpperCase()} `);
  expect((await member.api.accountStatus.get()).role).toBe('moderator');
});

test('the operator script refuses an unverified address', async () => {
  const member = await backend.createTestUser({ isEmailVerified: false });
  await expect(grantModerator(backend.auth, member.email)).rejects.toThrow('not verified');
});
