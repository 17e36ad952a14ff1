import type { ModerationAction } from '@sorrel/domain';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';

export interface ModerationDecision {
  moderatorId: string;
  /** The account that the decision concerns. */
  subjectId: string;
  action: ModerationAction;
  reason?: string;
}

/** Deleting an account removes its id, and the reason of a decision that concerns it. */
export interface DecisionDocument extends Partial<ModerationDecision> {
  action: ModerationAction;
  decidedAt: number;
}

export function getDecisions(firestore: Firestore): CollectionReference<DecisionDocument> {
  return firestore.collection('moderationDecisions') as CollectionReference<DecisionDocument>;
}

/** The entry commits together with the change that it records. */
export function logModerationDecision(
  { firestore, services }: ServerContext,
  decision: ModerationDecision,
  transaction: Transaction,
): void {
  const document = { ...decision, decidedAt: services.clock.now() };
  transaction.create(getDecisions(firestore).doc(), document);
}
