import {
  isMergeableRecordType,
  isNewerVersion,
  isSameJson,
  mergeRecordData,
  type RecordEnvelope,
} from '@sorrel/domain';

import { getUnknownFields, type StoredRecord, toRecordBase } from '../records/storedRecord';

function toSyncedRecord(record: RecordEnvelope): StoredRecord {
  return { ...record, syncState: 'synced' };
}

/** Returns the unsynced `local` as an edit of `server`, with the changes of both. */
function rebaseRecord(local: StoredRecord, server: StoredRecord): StoredRecord {
  const [earlier, later] = isNewerVersion(local, server) ? [server, local] : [local, server];
  // `local` already contains each version that this device pushed.
  const mergedData =
    isMergeableRecordType(local.type) && local.deviceId !== server.deviceId
      ? mergeRecordData(local.type, {
          base: local.baseData,
          earlier: earlier.data,
          later: later.data,
        })
      : undefined;
  const data = mergedData ? { ...getUnknownFields(server), ...mergedData } : later.data;
  if (isSameJson(data, server.data)) return server;
  const updatedAt = Math.max(local.updatedAt, server.updatedAt + 1);
  const deletedAt = data ? undefined : updatedAt;
  return { ...local, ...toRecordBase(server), data, updatedAt, deletedAt };
}

/** Returns the record to store when the server has answered a push of `local` with `current`. */
export function resolveSupersededRecord(
  local: StoredRecord,
  current: RecordEnvelope,
): StoredRecord {
  const server = toSyncedRecord(current);
  return isMergeableRecordType(local.type) ? rebaseRecord(local, server) : server;
}

/** Returns the record to store when the server has `serverRecord`, or `null` to keep `local`. */
export function mergeServerRecord(
  local: StoredRecord | undefined,
  serverRecord: RecordEnvelope,
): StoredRecord | null {
  const server = toSyncedRecord(serverRecord);
  if (!local) return server;
  if (local.syncState !== 'synced' && isMergeableRecordType(local.type)) {
    return rebaseRecord(local, server);
  }
  return isNewerVersion(local, server) ? null : server;
}
