import { type PushResult, type RecordEnvelope, recordEnvelopeSchema } from '@sorrel/domain';

import type { StoredRecord } from '../records/storedRecord';

export interface ClockReading {
  deviceTime: number;
  serverTime: number;
}

/**
 * Moves `updatedAt` back by the error of the device clock, so that an old offline edit stays old.
 * It still supersedes the version that it was made on, and this device's own earlier push.
 */
function correctTimestamp(
  record: StoredRecord,
  serverRecord: RecordEnvelope | undefined,
  { deviceTime, serverTime }: ClockReading,
): StoredRecord {
  // A merged record can contain a part that this device pushed, whichever device wrote it last.
  const canContainOwnPush =
    serverRecord?.deviceId === record.deviceId || (record.partUpdatedAt && serverRecord?.data);
  const ownUpdatedAt = serverRecord && canContainOwnPush ? serverRecord.updatedAt : 0;
  const updatedAt = Math.max(
    Math.min(record.updatedAt - (deviceTime - serverTime), serverTime),
    (record.baseUpdatedAt ?? 0) + 1,
    ownUpdatedAt + 1,
  );
  const partUpdatedAt =
    record.partUpdatedAt &&
    Object.fromEntries(
      Object.entries(record.partUpdatedAt).map(([name, editedAt]) => [
        name,
        Math.min(editedAt, updatedAt),
      ]),
    );
  return { ...record, updatedAt, partUpdatedAt, deletedAt: record.data ? undefined : updatedAt };
}

/** Returns the state of a pushed record, which has not changed since, after the server's result. */
export function resolvePushResult(
  record: StoredRecord,
  result: PushResult,
  clockReading: ClockReading,
): StoredRecord {
  switch (result.status) {
    case 'accepted':
      return { ...recordEnvelopeSchema.parse(record), syncState: 'synced' };
    case 'superseded':
      return { ...result.current, syncState: 'synced' };
    case 'future_timestamp':
      return correctTimestamp(record, result.current, clockReading);
    case 'rejected':
      return { ...record, syncState: 'failed' };
  }
}
