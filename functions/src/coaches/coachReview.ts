import type { CoachDecision, CoachStatus, NoticeContent } from '@sorrel/domain';

import {
  type AccountStatus,
  getAccountStatus,
  updateAccountClaims,
} from '../account/accountStatus';
import { cancelCoachClasses } from '../classes/classChanges';
import type { ServerContext } from '../context';
import { logModerationDecision } from '../moderation/decisionLog';
import { notifyMembers } from '../notices/notifyMembers';
import { ApiError } from '../shared/ApiError';
import { queryActiveSubscriptions } from '../subscriptions/subscriptionDocument';
import { type CoachDocument, readCoach, updateCoach } from './coachDocument';

/** Each list holds its own target, so a decision that failed before the role changed can be retried. */
const PREVIOUS_STATUSES: Record<CoachDecision['status'], CoachStatus[]> = {
  approved: ['pending', 'suspended', 'approved'],
  declined: ['pending', 'declined'],
  suspended: ['approved', 'suspended'],
};

const NOTICE_BY_STATUS: Record<CoachDecision['status'], Omit<NoticeContent, 'category'>> = {
  approved: {
    title: 'You’re a Sorrel coach',
    body: 'Your console is ready. Members can find you while you offer a plan.',
    target: { screen: 'CoachConsole' },
  },
  declined: {
    title: 'We’ve reviewed your coach application',
    body: 'We couldn’t approve it this time. Open it to see why.',
    target: { screen: 'CoachApplication' },
  },
  suspended: {
    title: 'Your coaching is paused',
    body: 'A moderator has suspended your coach profile. Open it to see why.',
    target: { screen: 'CoachApplication' },
  },
};

async function notifyClientsOfSuspension(
  context: ServerContext,
  coach: CoachDocument,
): Promise<void> {
  const now = context.services.clock.now();
  const { docs } = await queryActiveSubscriptions(
    context.firestore,
    'coachId',
    coach.userId,
    now,
  ).get();
  const memberIds = docs.map((snapshot) => snapshot.data().memberId);
  await notifyMembers(context, memberIds, {
    id: `coach-unavailable-${coach.statusChangedAt}`,
    sourceUid: coach.userId,
    content: {
      category: 'coaching',
      title: `${coach.name} isn’t coaching at the moment`,
      body: 'Your messages are still there. You can cancel your plan in Subscriptions.',
      target: { screen: 'Subscriptions' },
    },
  });
}

/** A suspended account could be paid but not answer, and a moderator could approve themselves. */
function assertCanCoach({ role, isSuspended }: AccountStatus): void {
  if (isSuspended) {
    throw new ApiError('CONFLICT', 'subject_is_suspended', 'subject has the isSuspended claim');
  }
  if (role === 'moderator') {
    throw new ApiError('CONFLICT', 'moderator_cannot_coach', 'subject has the role "moderator"');
  }
}

/** Approves, reinstates, declines or suspends a coach, and sets the account's role to match. */
export async function applyCoachDecision(
  context: ServerContext,
  moderatorId: string,
  coachId: string,
  decision: CoachDecision,
): Promise<void> {
  const { status } = decision;
  const reason = 'reason' in decision ? decision.reason : undefined;
  // Reports a deleted applicant as `coach_unavailable`, before Auth fails on the unknown uid.
  await readCoach(context.firestore, coachId);
  const account = await getAccountStatus(context.auth, coachId);
  if (status === 'approved') assertCanCoach(account);
  const updatedCoach = await updateCoach(context.firestore, coachId, (coach, transaction) => {
    if (!PREVIOUS_STATUSES[status].includes(coach.status)) {
      throw new ApiError(
        'CONFLICT',
        'already_decided',
        `coach status cannot change from "${coach.status}" to "${status}"`,
      );
    }
    if (coach.status === status) return {};
    const action = `coach_${status}` as const;
    logModerationDecision(
      context,
      { moderatorId, subjectId: coachId, action, reason },
      transaction,
    );
    return { status, statusChangedAt: context.services.clock.now(), decisionReason: reason };
  });
  if (account.role !== 'moderator') {
    await updateAccountClaims(context.auth, coachId, {
      role: status === 'approved' ? 'coach' : 'member',
    });
  }
  await notifyMembers(context, [coachId], {
    id: `coach-${status}-${updatedCoach.statusChangedAt}`,
    content: { category: 'coaching', ...NOTICE_BY_STATUS[status] },
  });
  if (status === 'suspended') {
    await notifyClientsOfSuspension(context, updatedCoach);
    await cancelCoachClasses(context, coachId);
  }
}
