import { getThreadId } from '@sorrel/domain';

import { assertCoachApproved, readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { assertNotBlocked } from '../subscriptions/purchaseCheck';
import {
  assertCoachingAccess,
  readParticipantSubscription,
  type SubscriptionDocument,
} from '../subscriptions/subscriptionDocument';

/** The guard of every procedure that shows a coach anything about a member. */
export async function readActiveClient(
  { firestore, services }: ServerContext,
  coachId: string,
  memberId: string,
): Promise<SubscriptionDocument> {
  const threadId = getThreadId(memberId, coachId);
  const subscription = await readParticipantSubscription(firestore, coachId, threadId);
  assertCoachingAccess(subscription, services.clock.now());
  // A suspension changes the coach document first, and the role only afterwards.
  assertCoachApproved(await readCoach(firestore, coachId));
  await assertNotBlocked(firestore, memberId, coachId);
  return subscription;
}
