import type { CoachDecision, CoachStatus } from '@sorrel/domain';

import { updateAccountClaims } from '../account/accountStatus';
import type { ServerContext } from '../context';
import { logModerationDecision } from '../moderation/decisionLog';
import { ApiError } from '../shared/ApiError';
import { updateCoach } from './coachDocument';

/** Each list holds its own target, so a decision that failed before the role changed can be retried. */
const PREVIOUS_STATUSES: Record<CoachDecision['status'], CoachStatus[]> = {
  approved: ['pending', 'suspended', 'approved'],
  declined: ['pending', 'declined'],
  suspended: ['approved', 'suspended'],
};

/** Approves, reinstates, declines or suspends a coach, and sets the account's role to match. */
export async function applyCoachDecision(
  context: ServerContext,
  moderatorId: string,
  coachId: string,
  decision: CoachDecision,
): Promise<void> {
  const { status } = decision;
  const reason = 'reason' in decision ? decision.reason : undefined;
  let isChanged = false;
  await updateCoach(context.firestore, coachId, (coach) => {
    if (!PREVIOUS_STATUSES[status].includes(coach.status)) {
      throw new ApiError(
        'CONFLICT',
        'already_decided',
        `coach status cannot change from "${coach.status}" to "${status}"`,
      );
    }
    isChanged = coach.status !== status;
    return isChanged
      ? { status, statusChangedAt: context.services.clock.now(), decisionReason: reason }
      : {};
  });
  if (isChanged) {
    const action = `coach_${status}`;
    await logModerationDecision(context, { moderatorId, subjectId: coachId, action, reason });
  }
  await updateAccountClaims(context.auth, coachId, {
    role: status === 'approved' ? 'coach' : 'member',
  });
}
