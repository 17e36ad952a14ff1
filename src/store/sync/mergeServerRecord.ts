import { isNewerVersion, type RecordEnvelope } from '@sorrel/domain';

import type { StoredRecord } from '../records/storedRecord';

/** Returns the record to store when a pull has `serverRecord`, or `null` to keep `local`. */
export function mergeServerRecord(
  local: StoredRecord | undefined,
  serverRecord: RecordEnvelope,
): StoredRecord | null {
  // The server merges these parts, and the result of their push has the merged record.
  if (local?.partUpdatedAt && local.syncState !== 'synced') return null;
  if (local && isNewerVersion(local, serverRecord)) return null;
  return { ...serverRecord, syncState: 'synced' };
}
