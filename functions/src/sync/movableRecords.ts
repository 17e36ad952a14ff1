import { isMovableRecordType, isNewerVersion, type RecordEnvelope } from '@sorrel/domain';

/** Returns whether `record` decides the date of a movable record. A move's tombstone does not. */
export function isAuthoritativeForId(record: RecordEnvelope): boolean {
  return isMovableRecordType(record.type) && Boolean(record.data ?? record.isDeletedOnAllDates);
}

/** Returns the authoritative versions of the id of `record` on other dates, latest first. */
export function listVersionsOnOtherDates(
  record: RecordEnvelope,
  storedRecords: ReadonlyMap<string, RecordEnvelope>,
): RecordEnvelope[] {
  return [...storedRecords.values()]
    .filter(
      ({ type, id, date }) => type === record.type && id === record.id && date !== record.date,
    )
    .filter(isAuthoritativeForId)
    .sort((left, right) => (isNewerVersion(left, right) ? -1 : 1));
}

/** It has the later version of the two, so it replaces `record` on every device. */
export function createTombstone(
  record: RecordEnvelope,
  winningRecord: RecordEnvelope,
): RecordEnvelope {
  const { type, id, date } = record;
  const { updatedAt, deviceId } = isNewerVersion(record, winningRecord) ? record : winningRecord;
  return { type, id, date, updatedAt, deviceId, deletedAt: updatedAt };
}
