import { z } from 'zod';

import type { CoachDecision } from '../coaching';
import { type ReportTargetType, reportReasonSchema } from './report';

/** `suspend` also removes the content. `reason` is the rule that the author is told about. */
export const caseDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  z.object({ action: z.enum(['remove', 'suspend']), reason: reportReasonSchema }),
]);
export type CaseDecision = z.infer<typeof caseDecisionSchema>;

export type ModerationAction =
  | `${ReportTargetType}_dismissed`
  | `${Exclude<ReportTargetType, 'person'>}_removed`
  | 'account_suspended'
  | 'account_reinstated'
  | `coach_${CoachDecision['status']}`;

/** A name is absent once its account is deleted. */
export interface LoggedDecision {
  id: string;
  action: ModerationAction;
  decidedAt: number;
  moderatorName?: string;
  subjectName?: string;
  /** A `ReportReason`, or the moderator's own text for a decision about a coach. */
  reason?: string;
}
