import { z } from 'zod';

import type { Person } from '../community';

/** The number of distinct accounts whose open reports hide a recipe. */
export const REPORT_HIDE_THRESHOLD = 3;
export const MAX_REPORT_NOTE_LENGTH = 300;
export const MAX_BLOCKED_COUNT = 200;

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'unsafe_advice',
  'inappropriate',
  'copied',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportFieldsSchema = z.object({
  reason: reportReasonSchema,
  note: z.string().trim().max(MAX_REPORT_NOTE_LENGTH).optional(),
});
export type ReportFields = z.infer<typeof reportFieldsSchema>;

/** The `id` of a person is the account's uid. */
export type ReportTarget =
  | { type: 'recipe' | 'comment' | 'person'; id: string }
  | { type: 'message'; id: string; threadId: string };
export type ReportTargetType = ReportTarget['type'];

/** A copy of a target's content, which later edits and deletions do not change. */
export interface ContentSnapshot {
  title?: string;
  paragraphs: string[];
  photoId?: string;
}

/** The open reports of one target. Moderators do not learn who made them. */
export interface ReportCase {
  id: string;
  targetType: ReportTargetType;
  subject: Person;
  /** Each distinct state of the content that was reported, oldest first. */
  versions: ContentSnapshot[];
  reports: (ReportFields & { reportedAt: number })[];
  openedAt: number;
  isHidden: boolean;
}

/** Returns each reported reason with its count, the most frequent first. */
export function countReportReasons(
  reports: readonly ReportFields[],
): { reason: ReportReason; count: number }[] {
  return REPORT_REASONS.map((reason) => ({
    reason,
    count: reports.filter((report) => report.reason === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
