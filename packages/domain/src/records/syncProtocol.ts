import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { type RecordEnvelope, recordEnvelopeSchema } from './recordEnvelope';

export const MAX_PUSH_RECORD_COUNT = 100;
/** Limit of the summed JSON length of the records in one push or one pull page. */
export const MAX_SYNC_BATCH_LENGTH = 1_000_000;
/** The server refuses an `updatedAt` that is further ahead of its own clock than this. */
export const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;
export const PULL_PAGE_SIZE = 500;

export const pushedRecordSchema = recordEnvelopeSchema.extend({
  /**
   * Whether `updatedAt` of a movable record follows the version that it replaced on any date.
   * Without it the timestamp is not comparable with those on other dates, and never loses to them.
   */
  isOrderedAcrossDates: z.literal(true).optional(),
});
export type PushedRecord = z.infer<typeof pushedRecordSchema>;

/** Returns whether `record` is what a move leaves on its old date, as opposed to a deletion. */
export function isMoveTombstone(record: PushedRecord): boolean {
  return Boolean(record.isOrderedAcrossDates) && !record.data && !record.isDeletedOnAllDates;
}

export const pushRequestSchema = z.strictObject({
  records: z.array(pushedRecordSchema.strict()).min(1).max(MAX_PUSH_RECORD_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

export type PushResult =
  | { status: 'accepted' }
  /** The server holds `current`, which is the same version, one that wins or a merge of both. */
  | { status: 'superseded'; current: RecordEnvelope }
  /** `updatedAt` exceeds the clock skew limit. The device corrects it and pushes again. */
  | { status: 'future_timestamp'; current?: RecordEnvelope }
  | { status: 'rejected' };

export interface PushResponse {
  /** One result for each pushed record, in order. */
  results: PushResult[];
  /** A device at this cursor has nothing to pull, and continues from `cursor`. */
  previousCursor: number;
  cursor: number;
  serverTime: number;
}

export const pullRequestSchema = z.strictObject({ cursor: z.int().nonnegative() });
export type PullRequest = z.infer<typeof pullRequestSchema>;

export interface RecordPage {
  records: RecordEnvelope[];
  cursor: number;
  hasMore: boolean;
}

export interface PullResponse extends RecordPage {
  serverTime: number;
}

/** Returns the longest prefix of `items` within the batch length limit, and at least one item. */
export function limitBatchLength<Item>(
  items: readonly Item[],
  getLength: (item: Item) => number,
): Item[] {
  let totalLength = 0;
  const overflowIndex = items.findIndex((item) => {
    totalLength += getLength(item);
    return totalLength > MAX_SYNC_BATCH_LENGTH;
  });
  return items.slice(0, overflowIndex === -1 ? items.length : Math.max(overflowIndex, 1));
}
