import type { PushResult, RecordEnvelope } from '@sorrel/domain';

import type { StoredRecord } from '../records/storedRecord';
import { resolveSupersededRecord } from './mergeServerRecord';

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
  const ownUpdatedAt = serverRecord?.deviceId === record.deviceId ? serverRecord.updatedAt : 0;
  const updatedAt = Math.max(
    Math.min(record.updatedAt - (deviceTime - serverTime), serverTime),
    (record.baseUpdatedAt ?? 0) + 1,
    ownUpdatedAt + 1,
  );
  return { ...record, updatedAt, deletedAt: record.data ? undefined : updatedAt };
}

/** Returns the state of a pushed record, which has not changed since, after the server's result. */
export function resolvePushResult(
  record: StoredRecord,
  result: PushResult,
  clockReading: ClockReading,
): StoredRecord {
  switch (result.status) {
    case 'accepted':
      return { ...record, syncState: 'synced', baseUpdatedAt: undefined, baseData: undefined };
    case 'superseded':
      return resolveSupersededRecord(record, result.current);
    case 'future_timestamp':
      return correctTimestamp(record, result.current, clockReading);
    case 'rejected':
      return { ...record, syncState: 'failed' };
  }
}
