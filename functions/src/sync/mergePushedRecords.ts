import {
  getRecordKey,
  isMoveTombstone,
  isNewerVersion,
  isSameJson,
  MAX_CLOCK_SKEW_MS,
  type PushedRecord,
  type PushResult,
  type RecordEnvelope,
} from '@sorrel/domain';

import { mergeRecordParts } from './mergeRecordParts';
import { createTombstone, isAuthoritativeForId, listVersionsOnOtherDates } from './movableRecords';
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

  const results = records.map((pushedRecord): PushResult => {
    const { isOrderedAcrossDates, ...record } = pushedRecord;
    const current = storedRecords.get(getRecordKey(record));
    const pushed = validateRecord(record);
    if (!pushed) return { status: 'rejected' };
    const next = mergeRecordParts(pushed, current) ?? pushed;
    if (current && !isNewerVersion(next, current)) return { status: 'superseded', current };
    if (isQuotaExceeded && getStoredLength(next) > getStoredLength(current)) {
      return { status: 'rejected' };
    }
    const otherVersions = listVersionsOnOtherDates(next, storedRecords);
    const competingRecords = isAuthoritativeForId(next) && !current?.data ? otherVersions : [];
    const [competingRecord] = competingRecords;
    // Lowering the timestamp here would give each retry of the same push a newer version.
    if (pushed.updatedAt > serverTime + MAX_CLOCK_SKEW_MS) {
      return { status: 'future_timestamp', current: competingRecord ?? current };
    }
    // The other half of this move has lost or has not arrived, so `current` is the only copy.
    if (isMoveTombstone(pushedRecord) && current?.data && !otherVersions.some(({ data }) => data)) {
      return { status: 'superseded', current };
    }
    if (isOrderedAcrossDates && competingRecord && isNewerVersion(competingRecord, next)) {
      const tombstone = createTombstone(next, competingRecord);
      storeRecord(tombstone);
      return { status: 'superseded', current: tombstone };
    }
    for (const displacedRecord of competingRecords.filter(({ data }) => data)) {
      storeRecord(createTombstone(displacedRecord, next));
      hasUnreportedChange = true;
    }
    storeRecord(next);
    const isStoredAsPushed =
      next.updatedAt === pushed.updatedAt && isSameJson(next.data, pushed.data);
    return isStoredAsPushed ? { status: 'accepted' } : { status: 'superseded', current: next };
  });
  return { results, changes, hasUnreportedChange };
}
