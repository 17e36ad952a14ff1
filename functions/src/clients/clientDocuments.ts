import { getThreadId } from '@sorrel/domain';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getSubscriptions } from '../subscriptions/subscriptionDocument';

/** The document id is the week's start date. */
export interface AssignedPlanDocument {
  /** JSON text, so that Firestore indexes none of the plan's thousands of fields. */
  planJson: string;
  assignedAt: number;
}

export function getAssignedPlans(
  firestore: Firestore,
  threadId: string,
): CollectionReference<AssignedPlanDocument> {
  const plans = getSubscriptions(firestore).doc(threadId).collection('mealPlans');
  return plans as CollectionReference<AssignedPlanDocument>;
}

/** The note is not a field of the subscription, which the member's requests read. */
export function getNoteReference(
  firestore: Firestore,
  coachId: string,
  memberId: string,
): DocumentReference {
  const subscription = getSubscriptions(firestore).doc(getThreadId(memberId, coachId));
  return subscription.collection('coachNotes').doc('note');
}
