import {
  getRecordKey,
  isMovableRecordType,
  isNewerVersion,
  isSameJson,
  MAX_CLOCK_SKEW_MS,
  type PushedRecord,
  type PushResult,
  type RecordEnvelope,
} from '@sorrel/domain';

import { mergeRecordParts } from './mergeRecordParts';
import { validateRecord } from './validateRecord';

export interface RecordChange {
  previous: RecordEnvelope | undefined;
  next: RecordEnvelope;
}

interface MergeOptions {
  serverTime: number;
  /** Rejects each record that would increase the account's stored length. */
  isQuotaExceeded: boolean;
}

interface MergeOutcome {
  results: PushResult[];
  changes: RecordChange[];
  /** Whether a change is in no result, so that the device learns of it only by a pull. */
  hasUnreportedChange: boolean;
}

export function getStoredLength(record: RecordEnvelope | undefined): number {
  return record ? JSON.stringify(record).length : 0;
}

/** Returns whether `record` decides the date of a movable record. A move's tombstone does not. */
export function isAuthoritativeForId(record: RecordEnvelope): boolean {
  return isMovableRecordType(record.type) && Boolean(record.data ?? record.isDeletedOnAllDates);
}

/** Returns the stored version, on another date, that competes with `record`. */
function findCompetingRecord(
  record: RecordEnvelope,
  storedRecords: ReadonlyMap<string, RecordEnvelope>,
): RecordEnvelope | undefined {
  const isOnStoredDate = storedRecords.get(getRecordKey(record))?.data !== undefined;
  if (isOnStoredDate || !isAuthoritativeForId(record)) return undefined;
  return [...storedRecords.values()]
    .filter(
      ({ type, id, date }) => type === record.type && id === record.id && date !== record.date,
    )
    .filter(isAuthoritativeForId)
    .sort((left, right) => (isNewerVersion(left, right) ? -1 : 1))[0];
}

/** It has the later version of the two, so it replaces `record` on every device. */
function createTombstone(record: RecordEnvelope, winningRecord: RecordEnvelope): RecordEnvelope {
  const { type, id, date } = record;
  const { updatedAt, deviceId } = isNewerVersion(record, winningRecord) ? record : winningRecord;
  return { type, id, date, updatedAt, deviceId, deletedAt: updatedAt };
}

/**
 * Applies the merge rule to `records` in order, and updates `storedRecords`. It must hold the
 * stored version of each record and, for a movable type, the versions of its id on other dates.
 */
export function mergePushedRecords(
  records: readonly PushedRecord[],
  storedRecords: Map<string, RecordEnvelope>,
  { serverTime, isQuotaExceeded }: MergeOptions,
): MergeOutcome {
  const changes: RecordChange[] = [];
  let hasUnreportedChange = false;

  function storeRecord(next: RecordEnvelope): void {
    changes.push({ previous: storedRecords.get(getRecordKey(next)), next });
    storedRecords.set(getRecordKey(next), next);
  }

  const results = records.map(({ isOrderedAcrossDates, ...record }): PushResult => {
    const current = storedRecords.get(getRecordKey(record));
    const pushed = validateRecord(record);
    if (!pushed) return { status: 'rejected' };
    const next = mergeRecordParts(pushed, current) ?? pushed;
    if (current && !isNewerVersion(next, current)) return { status: 'superseded', current };
    if (isQuotaExceeded && getStoredLength(next) > getStoredLength(current)) {
      return { status: 'rejected' };
    }
    const competingRecord = findCompetingRecord(next, storedRecords);
    // Lowering the timestamp here would give each retry of the same push a newer version.
    if (pushed.updatedAt > serverTime + MAX_CLOCK_SKEW_MS) {
      return { status: 'future_timestamp', current: competingRecord ?? current };
    }
    if (isOrderedAcrossDates && competingRecord && isNewerVersion(competingRecord, next)) {
      const tombstone = createTombstone(next, competingRecord);
      storeRecord(tombstone);
      return { status: 'superseded', current: tombstone };
    }
    if (competingRecord?.data) {
      storeRecord(createTombstone(competingRecord, next));
      hasUnreportedChange = true;
    }
    storeRecord(next);
    const isStoredAsPushed =
      next.updatedAt === pushed.updatedAt && isSameJson(next.data, pushed.data);
    return isStoredAsPushed ? { status: 'accepted' } : { status: 'superseded', current: next };
  });
  return { results, changes, hasUnreportedChange };
}
