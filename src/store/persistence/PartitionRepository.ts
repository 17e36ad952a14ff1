import { getRecordKey } from '@sorrel/domain';

import { getPartitionKey, type PartitionKey } from '../records/partitionKeys';
import { listUnsyncedRecords, type Partition, type StoredRecord } from '../records/storedRecord';
import type { AccountStorage } from './AccountStorage';
import { assignChunks, type Chunk } from './assignChunks';
import { salvageRecords } from './salvageRecords';
import {
  chunkSchema,
  getChunkKey,
  getPartitionKeyOfChunk,
  RECORDS_KEY_PREFIX,
} from './storageFormat';

/** Stores each partition as consecutive chunks, and writes only the chunks that changed. */
export class PartitionRepository {
  private readonly savedPartitions = new Map<PartitionKey, Partition>();
  private readonly savedChunks = new Map<PartitionKey, Chunk[]>();

  constructor(private readonly storage: AccountStorage) {}

  async read(key: PartitionKey, onUnreadable: () => Promise<void>): Promise<Partition> {
    const chunks: Chunk[] = [];
    for (;;) {
      const chunkKey = getChunkKey(key, chunks.length);
      const chunk = await this.storage.read(chunkKey, chunkSchema, {
        salvageValue: (text) =>
          salvageRecords(text).filter((record) => getPartitionKey(record) === key),
        onUnreadable,
      });
      if (!chunk) break;
      chunks.push(chunk);
    }
    const partition = Object.fromEntries(
      chunks.flat().map((record) => [getRecordKey(record), record]),
    );
    this.savedChunks.set(key, chunks);
    this.savedPartitions.set(key, partition);
    return partition;
  }

  isSaved(key: PartitionKey, partition: Partition): boolean {
    return this.savedPartitions.get(key) === partition;
  }

  /** Returns the unsynced records of `partition` whose current version is not stored yet. */
  listUnsavedRecords(key: PartitionKey, partition: Partition): StoredRecord[] {
    const savedPartition = this.savedPartitions.get(key);
    return listUnsyncedRecords(partition).filter(
      (record) => savedPartition?.[getRecordKey(record)] !== record,
    );
  }

  async write(key: PartitionKey, partition: Partition): Promise<void> {
    const savedChunks = this.savedChunks.get(key) ?? [];
    this.savedChunks.set(key, savedChunks);
    const chunks = [...assignChunks(savedChunks, partition).entries()];
    const newChunks = chunks.slice(savedChunks.length);
    const changedChunks = chunks
      .slice(0, savedChunks.length)
      .filter(([chunkIndex, chunk]) => chunk !== savedChunks[chunkIndex]);
    for (const [chunkIndex, chunk] of [...newChunks, ...changedChunks]) {
      await this.storage.write(getChunkKey(key, chunkIndex), chunk);
      savedChunks[chunkIndex] = chunk;
    }
    this.savedPartitions.set(key, partition);
  }

  /** Returns the keys of the stored partitions that begin with `prefix`. */
  async listKeys(prefix: string): Promise<PartitionKey[]> {
    const chunkKeys = await this.storage.listKeys(RECORDS_KEY_PREFIX + prefix);
    return [...new Set(chunkKeys.map(getPartitionKeyOfChunk))];
  }

  /** As `listKeys`, but only those whose JSON contains one of `texts`. Reads one chunk at a time. */
  async listKeysContaining(prefix: string, texts: readonly string[]): Promise<PartitionKey[]> {
    const keys = new Set<PartitionKey>();
    for (const chunkKey of await this.storage.listKeys(RECORDS_KEY_PREFIX + prefix)) {
      const isMatch = await this.storage.containsAnyText(chunkKey, texts);
      if (isMatch) keys.add(getPartitionKeyOfChunk(chunkKey));
    }
    return [...keys];
  }
}
