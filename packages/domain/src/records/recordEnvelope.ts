import { z } from 'zod';

import { localDateSchema } from '../dates';

/** Limit of a record's data as JSON, in UTF-16 code units: at most 600 KB of UTF-8. */
export const MAX_RECORD_DATA_LENGTH = 200_000;
const MAX_RECORD_ID_LENGTH = 200;

export const recordIdSchema = z
  .string()
  .max(MAX_RECORD_ID_LENGTH)
  .regex(/^[\w.:@+%-]+$/);

/**
 * A record as it is stored and synced. `type` and `data` are not checked against the registry
 * here, so that a device keeps the records of a later release until it can read them.
 */
export const recordEnvelopeSchema = z.object({
  type: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: recordIdSchema,
  /** Equals `data.date`. Part of the identity, so a record never changes storage partition. */
  date: localDateSchema.optional(),
  /** Epoch milliseconds. */
  updatedAt: z.int().nonnegative(),
  deviceId: z.string().min(1).max(64),
  /** Present on a tombstone, which has no `data`. */
  deletedAt: z.int().nonnegative().optional(),
  /** Marks the deletion of a movable record, as opposed to the tombstone that a move leaves. */
  isDeletedOnAllDates: z.literal(true).optional(),
  /**
   * When each part of a mergeable record was last edited, by part name. An unsynced record lists
   * only the parts that its device has edited since it was last synced.
   */
  partUpdatedAt: z.record(z.string(), z.int().nonnegative()).optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});
export type RecordEnvelope = z.infer<typeof recordEnvelopeSchema>;
export type RecordIdentity = Pick<RecordEnvelope, 'type' | 'id' | 'date'>;
export type RecordVersion = Pick<RecordEnvelope, 'updatedAt' | 'deviceId'>;

/** Returns a key that is unique within an account and valid as a Firestore document id. */
export function getRecordKey({ type, date, id }: RecordIdentity): string {
  return `${type}:${date ?? ''}:${id}`;
}

/** The merge rule: the latest `updatedAt` wins, tombstones included, and `deviceId` breaks ties. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.deviceId > current.deviceId
    : candidate.updatedAt > current.updatedAt;
}

/** An edit supersedes the version that it was made on, even when the device clock is behind. */
export function getNextUpdatedAt(now: number, previousUpdatedAt: number | undefined): number {
  return previousUpdatedAt === undefined ? now : Math.max(now, previousUpdatedAt + 1);
}
