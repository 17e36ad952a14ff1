import type { ServerContext } from '../context';

export interface ModerationDecision {
  moderatorId: string;
  /** The account that the decision concerns. */
  subjectId: string;
  action: string;
  reason?: string;
}

export async function logModerationDecision(
  { firestore, services }: ServerContext,
  decision: ModerationDecision,
): Promise<void> {
  await firestore
    .collection('moderationDecisions')
    .add({ ...decision, decidedAt: services.clock.now() });
}
