import { getRecordKey, isNewerVersion } from '@sorrel/domain';

import { getPartitionKey, type PartitionKey } from '../records/partitionKeys';
import type { Partition, StoredRecord } from '../records/storedRecord';
import { type Chunk, splitChunk } from './assignChunks';

/**
 * Returns the write-ahead journal of a change that spans partitions, such as a move between dates.
 * It is at most one chunk. Tombstones are cut first, so that a longer change loses no record.
 */
export function createJournal(changedRecords: readonly StoredRecord[]): Chunk {
  const liveRecords = changedRecords.filter(({ data }) => data);
  const tombstones = changedRecords.filter(({ data }) => !data);
  return splitChunk([...liveRecords, ...tombstones])[0] ?? [];
}

/** Returns `partition` with the journal's newer records, or by identity when there are none. */
export function replayJournal(journal: Chunk, key: PartitionKey, partition: Partition): Partition {
  const entries = journal
    .filter((record) => getPartitionKey(record) === key)
    .map((record) => [getRecordKey(record), record] as const)
    .filter(([recordKey, record]) => {
      const storedRecord = partition[recordKey];
      return !storedRecord || isNewerVersion(record, storedRecord);
    });
  return entries.length > 0 ? { ...partition, ...Object.fromEntries(entries) } : partition;
}
