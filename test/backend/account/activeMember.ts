import { createMealPlan, type ReportTarget, setMeal, toLocalDate } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { createMealRecords } from '../../../dev/seed/sampleDiary';
import { getCaseId } from '../../../functions/src/moderation/caseDocument';
import { getUserReference } from '../../../functions/src/shared/userDocument';
import type { TestBackend, TestUser } from '../../support/backend';
import { createClassInput, scheduleTestClass } from '../../support/classes';
import { buyPaidPlan, createTestCoach, TEST_APPLICATION } from '../../support/coaching';
import {
  addTestComment,
  createPublishableRecipe,
  publishTestRecipe,
} from '../../support/community';
import { createOnboardedMember } from '../../support/onboardedMember';
import { createTestPhoto, decideFirstCase } from '../community/support';

export const MEMBER_PUBLIC_TEXTS = {
  name: 'Zinnia',
  recipeTitle: 'Grandmother’s quince stew',
  comment: 'Lovely with sumac',
};
export const MEMBER_PRIVATE_TEXTS = {
  phone: '+15550100199',
  message: 'My knee is sore again',
  pushToken: 'member-push-token',
  refreshToken: 'member-fitbit-refresh-token',
};
export const MEMBER_REPORT_NOTE = 'Copied from my cookbook';
export const MEMBER_CREDENTIALS = 'Yoga Alliance certificate 7781';
export const COACH_TEXTS = {
  name: 'Ottoline',
  message: 'Try a shorter walk today',
  note: 'Prefers evening check-ins',
  classTitle: 'Moonrise stretch',
};

async function createAccounts(backend: TestBackend) {
  const today = toLocalDate(backend.services.clock.now());
  const [member, coach, otherMember, moderator, applicant, offender] = await Promise.all([
    createOnboardedMember(backend, {
      profile: { displayName: MEMBER_PUBLIC_TEXTS.name, phone: MEMBER_PRIVATE_TEXTS.phone },
      records: createMealRecords(today, 'lunch'),
    }),
    createTestCoach(backend, { name: COACH_TEXTS.name }),
    createOnboardedMember(backend),
    backend.createTestUser({ role: 'moderator' }),
    backend.createTestUser(),
    backend.createTestUser(),
  ]);
  return { member, coach, otherMember, moderator, applicant, offender, today };
}
type Accounts = Awaited<ReturnType<typeof createAccounts>>;

function fileReport({ api }: TestUser, target: ReportTarget, note?: string) {
  return api.reports.create({ target, reason: 'spam', note });
}

async function addModerationData(accounts: Accounts) {
  const { member, otherMember, moderator, applicant, offender } = accounts;
  await fileReport(otherMember, { type: 'person', id: member.uid });
  await decideFirstCase(moderator, { action: 'dismiss' });
  await fileReport(member, { type: 'person', id: offender.uid });
  await decideFirstCase(moderator, { action: 'suspend', reason: 'spam' });
  await member.api.blocks.add({ personId: offender.uid });
  await applicant.api.blocks.add({ personId: member.uid });
}

async function addCommunityData({ member, otherMember }: Accounts) {
  const recipe = createPublishableRecipe({ title: MEMBER_PUBLIC_TEXTS.recipeTitle });
  const photo = await createTestPhoto();
  const recipeId = await publishTestRecipe(member, recipe, photo);
  await otherMember.api.community.setLike({ recipeId, isLiked: true });
  await addTestComment(otherMember, recipeId);
  const reportTarget = { type: 'recipe', id: recipeId } as const;
  await fileReport(otherMember, reportTarget);

  const otherRecipeId = await publishTestRecipe(otherMember);
  await member.api.community.setLike({ recipeId: otherRecipeId, isLiked: true });
  const commentId = await addTestComment(member, otherRecipeId, MEMBER_PUBLIC_TEXTS.comment);
  await fileReport(member, { type: 'recipe', id: otherRecipeId }, MEMBER_REPORT_NOTE);
  return { recipe, photo, recipeId, otherRecipeId, commentId, caseId: getCaseId(reportTarget) };
}

async function addCoachingData(backend: TestBackend, accounts: Accounts) {
  const { member, coach, applicant, today } = accounts;
  const threadId = await buyPaidPlan(backend, member, coach);
  const [memberMessageId, coachMessageId] = [randomUUID(), randomUUID()];
  const { message } = MEMBER_PRIVATE_TEXTS;
  await member.api.chat.send({ threadId, messageId: memberMessageId, text: message });
  await coach.api.chat.send({ threadId, messageId: coachMessageId, text: COACH_TEXTS.message });
  await fileReport(coach, { type: 'message', id: memberMessageId, threadId });
  await fileReport(member, { type: 'message', id: coachMessageId, threadId });
  await coach.api.clients.saveNote({ memberId: member.uid, text: COACH_TEXTS.note });
  const meal = {
    date: today,
    slot: 'dinner',
    recipe: createPublishableRecipe(),
    servings: 1,
  } as const;
  const plan = setMeal(createMealPlan(today), meal);
  await coach.api.assignedPlans.assign({ memberId: member.uid, messageId: randomUUID(), plan });
  await coach.api.coachAccount.setPhoto({ photo: await createTestPhoto() });
  await applicant.api.coachAccount.submitApplication(TEST_APPLICATION);
  await member.api.coachAccount.submitApplication({
    ...TEST_APPLICATION,
    credentials: MEMBER_CREDENTIALS,
  });
  return { threadId, coachMessageId, plan };
}

async function addClassData({ services }: TestBackend, { member, coach }: Accounts) {
  const startsAt = services.clock.now() + 9 * millisecondsInMinute;
  const classDetails = createClassInput(startsAt, { title: COACH_TEXTS.classTitle });
  const classId = await scheduleTestClass(coach, classDetails);
  await member.api.classes.setRsvp({ classId, isGoing: true });
  await member.api.classes.enterRoom({ classId });
  return { classId, classDetails };
}

async function addDeviceData({ firestore }: TestBackend, { member }: Accounts) {
  const { pushToken, refreshToken } = MEMBER_PRIVATE_TEXTS;
  await member.api.notices.registerDevice({ platform: 'android', token: pushToken });
  await member.api.signIn.requestCode({ email: member.email, purpose: 'sign_in' });
  const credentials = getUserReference(firestore, member.uid).collection('credentials');
  await credentials.doc('fitbit').set({ refreshToken });
}

/** Creates a member who has used every feature that stores anything on the server. */
export async function createActiveMember(backend: TestBackend) {
  const accounts = await createAccounts(backend);
  await addModerationData(accounts);
  await addDeviceData(backend, accounts);
  return {
    ...accounts,
    ...(await addCommunityData(accounts)),
    ...(await addCoachingData(backend, accounts)),
    ...(await addClassData(backend, accounts)),
  };
}
export type ActiveMemberFixture = Awaited<ReturnType<typeof createActiveMember>>;
