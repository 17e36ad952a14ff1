import { exportSectionSchema, getProductId, getWeekStart } from '@sorrel/domain';
import type { inferRouterInputs } from '@trpc/server';
import { randomUUID } from 'node:crypto';

import { signEntitlement } from '../../../dev/billing/signEntitlement';
import type { AppRouter } from '../../../functions/src/router';
import { TEST_PASSWORD } from '../../support/authEmulator';
import type { TestBackend } from '../../support/backend';
import { createEntitlement, PAID_PLAN, TEST_APPLICATION } from '../../support/coaching';
import { type ActiveMemberFixture, MEMBER_PRIVATE_TEXTS } from './activeMember';

/** `owner` is the member whom the inputs refer to, and `coach` is that member's coach. */
export const CALLER_NAMES = [
  'anonymous',
  'nonOwner',
  'owner',
  'coach',
  'otherCoach',
  'moderator',
  'suspended',
  'deleted',
] as const;
export type CallerName = (typeof CALLER_NAMES)[number];

/** For each caller, `ok` or the reason of the refusal. */
export type Outcomes = Record<CallerName, string>;

type Inputs = inferRouterInputs<AppRouter>;
type Row<Input> = [expected: Outcomes, ...(undefined extends Input ? [] : [input: Input])];
type AuthorizationTable = {
  [Router in keyof Inputs]: { [Name in keyof Inputs[Router]]: Row<Inputs[Router][Name]> };
};

function expectAnyone(outcome = 'ok'): Outcomes {
  return Object.fromEntries(CALLER_NAMES.map((name) => [name, outcome])) as Outcomes;
}

function expectMembers(outcome = 'ok', exceptions: Partial<Outcomes> = {}): Outcomes {
  const refusals = { anonymous: 'invalid_token', deleted: 'account_deleted' };
  return { ...expectAnyone(outcome), ...refusals, ...exceptions };
}

function expectActive(outcome = 'ok', exceptions: Partial<Outcomes> = {}): Outcomes {
  return expectMembers(outcome, { suspended: 'account_suspended', ...exceptions });
}

function expectCoaches(otherCoach = 'ok', coach = 'ok'): Outcomes {
  return expectActive('role_required', { coach, otherCoach });
}

const PARTICIPANTS = { owner: 'ok', coach: 'ok' };
const MEMBERS = expectMembers();
const ACTIVE = expectActive();
const COACHES = expectCoaches();
const MODERATORS = expectActive('role_required', { moderator: 'ok' });
const CHAT_PARTICIPANTS = expectMembers('not_subscribed', PARTICIPANTS);
const OWNERS_COACH = expectCoaches('not_subscribed');
const CLASS_HOST = expectCoaches('not_class_host');
const FITBIT_USERS = expectMembers('fitbit_not_configured');
const BUYERS = expectActive('ok', { owner: 'already_subscribed', coach: 'own_plan' });

/** One row for each procedure: the expected outcomes, then an input that refers to the owner. */
export function createAuthorizationTable(
  backend: TestBackend,
  fixture: ActiveMemberFixture,
): AuthorizationTable {
  const { member, coach, applicant, offender, today, recipe, photo, plan } = fixture;
  const { recipeId, commentId, caseId, threadId, classId, classDetails } = fixture;
  const [memberId, coachId] = [member.uid, coach.uid];
  const weekStart = getWeekStart(today);
  const pushToken = { platform: 'android', token: MEMBER_PRIVATE_TEXTS.pushToken } as const;
  const unrequestedCode = { email: applicant.email, code: '000000' };
  const signedEntitlement = signEntitlement(createEntitlement(backend, member, coach));
  const updatedAt = backend.services.clock.now();
  const tombstone = { type: 'profile', id: 'profile', deviceId: 'z', updatedAt, deletedAt: 1 };
  const consentedRecipient = backend.services.photoAnalyzer.recipient;

  return {
    account: {
      delete: [MEMBERS],
      getExportPage: [MEMBERS, { section: 'messages', cursor: { threadId } }],
      startExport: [MEMBERS, { pagedSections: exportSectionSchema.options }],
    },
    accountStatus: { get: [MEMBERS] },
    assignedPlans: {
      assign: [OWNERS_COACH, { memberId, messageId: randomUUID(), plan }],
      getForClient: [OWNERS_COACH, { memberId, weekStart }],
      list: [MEMBERS, { weekStart }],
    },
    billing: {
      deliverEntitlement: [expectAnyone('entitlement_invalid'), { signedEntitlement: 'unsigned' }],
    },
    blocks: {
      add: [MEMBERS, { personId: offender.uid }],
      list: [MEMBERS],
      remove: [MEMBERS, { personId: offender.uid }],
    },
    catalog: {
      getFile: [
        expectMembers('catalog_file_not_found'),
        { downloadName: 'foods', version: 'unknown', fileName: 'unknown' },
      ],
      getManifest: [MEMBERS],
      getMenu: [MEMBERS, 'mcdonalds'],
      listChains: [MEMBERS],
      lookupBarcode: [MEMBERS, '00042563008123'],
      search: [MEMBERS, 'granola'],
    },
    chat: {
      getThreads: [MEMBERS, { threadIds: [threadId] }],
      listEarlierMessages: [CHAT_PARTICIPANTS, { threadId, beforeSequence: 10 }],
      listThreads: [MEMBERS, {}],
      markRead: [CHAT_PARTICIPANTS, { threadId, sequence: 1 }],
      poll: [CHAT_PARTICIPANTS, { threadId }],
      send: [
        expectActive('not_subscribed', PARTICIPANTS),
        { threadId, messageId: randomUUID(), text: 'Hello' },
      ],
    },
    classes: {
      enterRoom: [ACTIVE, { classId }],
      get: [MEMBERS, { classId }],
      list: [MEMBERS, {}],
      listGoing: [MEMBERS],
      setRsvp: [ACTIVE, { classId, isGoing: false }],
    },
    classHosting: {
      cancel: [CLASS_HOST, { classId }],
      end: [CLASS_HOST, { classId }],
      list: [COACHES],
      save: [CLASS_HOST, { classId, details: classDetails }],
      sendCue: [CLASS_HOST, { classId, cueId: randomUUID(), text: 'Breathe out' }],
      start: [CLASS_HOST, { classId }],
    },
    clients: {
      get: [OWNERS_COACH, { memberId, today }],
      getDiaryDay: [OWNERS_COACH, { memberId, date: today }],
      list: [COACHES, { today }],
      saveNote: [OWNERS_COACH, { memberId, text: 'Doing well' }],
    },
    coachAccount: {
      get: [MEMBERS],
      savePlan: [COACHES, { planId: coach.paidPlanId, plan: PAID_PLAN }],
      setPhoto: [COACHES, { photo: null }],
      setPlanActive: [
        expectCoaches('plan_unavailable'),
        { planId: coach.paidPlanId, active: false },
      ],
      submitApplication: [
        expectActive('already_applied', { nonOwner: 'ok', moderator: 'moderator_cannot_coach' }),
        TEST_APPLICATION,
      ],
      updateProfile: [COACHES, TEST_APPLICATION],
    },
    coaches: {
      get: [MEMBERS, { coachId }],
      list: [MEMBERS, {}],
      rate: [expectActive('not_subscribed', { owner: 'ok' }), { coachId, rating: 5 }],
    },
    coachReview: {
      countPending: [MODERATORS],
      decide: [MODERATORS, { coachId: applicant.uid, decision: { status: 'approved' } }],
      list: [MODERATORS, { status: 'pending' }],
    },
    community: {
      addComment: [ACTIVE, { recipeId, commentId: randomUUID(), text: 'Looks good' }],
      deleteComment: [expectMembers('not_author', { owner: 'ok' }), { commentId }],
      getRecipe: [MEMBERS, { recipeId }],
      listComments: [MEMBERS, { recipeId }],
      listFeed: [MEMBERS, { sort: 'newest' }],
      listOwnRecipes: [MEMBERS],
      publish: [
        ACTIVE,
        { recipe: { ...recipe, title: 'Pear stew', steps: ['Simmer the pears.'] } },
      ],
      setLike: [ACTIVE, { recipeId, isLiked: true }],
      unpublish: [MEMBERS, { sourceRecipeId: recipe.id }],
    },
    fitbit: {
      completeAuthorization: [FITBIT_USERS, { code: 'code', state: 'state' }],
      disconnect: [MEMBERS],
      getStatus: [MEMBERS],
      readSteps: [FITBIT_USERS, { startDate: today, endDate: today }],
      startAuthorization: [FITBIT_USERS],
    },
    moderation: {
      countOpenCases: [MODERATORS],
      decide: [MODERATORS, { caseId, versionCount: 1, decision: { action: 'dismiss' } }],
      getCase: [MODERATORS, { caseId }],
      listCases: [MODERATORS, {}],
      listDecisions: [MODERATORS, {}],
      listSuspensions: [MODERATORS, {}],
      reinstate: [MODERATORS, { personId: offender.uid }],
    },
    notices: {
      countUnread: [MEMBERS],
      list: [MEMBERS, {}],
      markRead: [MEMBERS],
      registerDevice: [MEMBERS, { ...pushToken, token: 'another-push-token' }],
      unregisterDevice: [MEMBERS, pushToken],
    },
    photoAnalysis: { analyze: [MEMBERS, { photo, cuisines: [], consentedRecipient }] },
    photoConsent: { getRecipient: [MEMBERS] },
    reports: {
      create: [
        expectActive('not_subscribed', { owner: 'ok', coach: 'own_account' }),
        { target: { type: 'message', id: fixture.coachMessageId, threadId }, reason: 'spam' },
      ],
    },
    signIn: {
      isAccountDeleted: [expectAnyone(), { uid: memberId }],
      requestCode: [expectAnyone(), { email: applicant.email, purpose: 'sign_in' }],
      resetPassword: [
        expectAnyone('code_expired'),
        { ...unrequestedCode, password: TEST_PASSWORD },
      ],
      verifyCode: [expectAnyone('code_expired'), unrequestedCode],
      verifyEmail: [expectMembers('code_expired'), { code: unrequestedCode.code }],
    },
    subscriptions: {
      cancelFreePlan: [expectMembers('not_subscribed', { owner: 'managed_by_store' }), { coachId }],
      checkPurchase: [
        BUYERS,
        { coachId, planId: coach.paidPlanId, productId: getProductId(PAID_PLAN) },
      ],
      list: [MEMBERS],
      mirrorEntitlement: [
        expectActive('entitlement_other_member', { owner: 'ok' }),
        { signedEntitlement },
      ],
      setDiarySharing: [
        expectMembers('not_subscribed', { owner: 'ok' }),
        { coachId, sharesDiary: false },
      ],
      startFreePlan: [BUYERS, { coachId, planId: coach.freePlanId, sharesDiary: true }],
    },
    sync: {
      pull: [MEMBERS, { cursor: 0 }],
      push: [MEMBERS, { records: [tombstone] }],
    },
  };
}
