import type { ReportReason } from '@sorrel/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getAccountStatus, updateAccountClaims } from '../account/accountStatus';
import { assertOtherAccount } from '../account/otherAccount';
import { getCoaches } from '../coaches/coachDocument';
import { applyCoachDecision } from '../coaches/coachReview';
import { readPublicName } from '../community/publicName';
import { setAuthorSuspension } from '../community/publishRecipe';
import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { logModerationDecision } from './decisionLog';
import { notifyOfReinstatement, notifyOfSuspension } from './moderationNotices';

/** The document id is the uid. Auth cannot be queried by claim, so moderators list these. */
export interface SuspensionDocument {
  name: string;
  reason: ReportReason;
  suspendedAt: number;
}

export function getSuspensions(firestore: Firestore): CollectionReference<SuspensionDocument> {
  return firestore.collection('suspensions') as CollectionReference<SuspensionDocument>;
}

/** Every step is idempotent, so a call that failed midway can be repeated. */
export async function suspendAccount(
  context: ServerContext,
  moderatorId: string,
  subjectId: string,
  reason: ReportReason,
): Promise<void> {
  const { firestore, auth, services } = context;
  await assertOtherAccount(auth, moderatorId, subjectId);
  const { role } = await getAccountStatus(auth, subjectId);
  if (role === 'moderator') {
    throw new ApiError('FORBIDDEN', 'subject_is_moderator', 'subject has the role "moderator"');
  }
  const name = await readPublicName(firestore, subjectId);
  const reference = getSuspensions(firestore).doc(subjectId);
  const suspension = await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (current) return current;
    const newSuspension = { name, reason, suspendedAt: services.clock.now() };
    transaction.create(reference, newSuspension);
    const decision = { moderatorId, subjectId, action: 'account_suspended', reason } as const;
    logModerationDecision(context, decision, transaction);
    return newSuspension;
  });
  await updateAccountClaims(auth, subjectId, { isSuspended: true });
  await setAuthorSuspension(firestore, subjectId, true);
  // A suspended coach cannot answer messages, so members must not be able to buy their plans.
  // The role is not consulted, because an interrupted call may have removed it already.
  const coachStatus = (await getCoaches(firestore).doc(subjectId).get()).data()?.status;
  if (coachStatus === 'approved' || coachStatus === 'suspended') {
    await applyCoachDecision(context, moderatorId, subjectId, {
      status: 'suspended',
      reason: 'Your account is suspended.',
    });
  }
  await notifyOfSuspension(context, subjectId, suspension.reason, suspension.suspendedAt);
}

/** The document is deleted last, so an account stays in the moderators' list until it is active. */
export async function reinstateAccount(
  context: ServerContext,
  moderatorId: string,
  subjectId: string,
): Promise<void> {
  const { firestore, auth } = context;
  const reference = getSuspensions(firestore).doc(subjectId);
  const suspension = (await reference.get()).data();
  if (!suspension) return;
  await assertOtherAccount(auth, moderatorId, subjectId);
  await updateAccountClaims(auth, subjectId, { isSuspended: false });
  await setAuthorSuspension(firestore, subjectId, false);
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return;
    transaction.delete(reference);
    const decision = { moderatorId, subjectId, action: 'account_reinstated' } as const;
    logModerationDecision(context, decision, transaction);
  });
  await notifyOfReinstatement(context, subjectId, suspension.suspendedAt);
}
