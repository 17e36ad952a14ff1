import { getRecordKey } from '@sorrel/domain';

import { getJsonLength, type Partition, type StoredRecord } from '../records/storedRecord';

/** In UTF-16 code units. Only a chunk with a single record exceeds it. */
const MAX_CHUNK_LENGTH = 100_000;

/** The records in one storage value. */
export type Chunk = readonly StoredRecord[];

export function splitChunk(records: Chunk): Chunk[] {
  const chunks: StoredRecord[][] = [];
  let chunkLength = Infinity;
  for (const record of records) {
    chunkLength += getJsonLength(record);
    if (chunkLength > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = getJsonLength(record);
    }
    chunks.at(-1)?.push(record);
  }
  return chunks;
}

function isSameChunk(left: Chunk, right: Chunk): boolean {
  return left.length === right.length && left.every((record, index) => record === right[index]);
}

/**
 * Distributes `partition` over chunks, and returns an unchanged chunk by identity. A record keeps
 * its chunk unless that overflows, and then moves to a new one. Writing new chunks first thus
 * leaves, at any moment, every record stored and its latest copy in the highest chunk.
 */
export function assignChunks(savedChunks: readonly Chunk[], partition: Partition): Chunk[] {
  const chunkIndexes = new Map<string, number>();
  savedChunks.forEach((chunk, chunkIndex) => {
    chunk.forEach((record) => chunkIndexes.set(getRecordKey(record), chunkIndex));
  });

  const groups = Array.from({ length: savedChunks.length || 1 }, (): StoredRecord[] => []);
  for (const [recordKey, record] of Object.entries(partition)) {
    groups[chunkIndexes.get(recordKey) ?? groups.length - 1]?.push(record);
  }

  const overflowRecords: StoredRecord[] = [];
  const chunks = groups.map((group, chunkIndex) => {
    const savedChunk = savedChunks[chunkIndex];
    if (savedChunk && isSameChunk(savedChunk, group)) return savedChunk;
    const [chunk = [], ...overflowChunks] = splitChunk(group);
    overflowRecords.push(...overflowChunks.flat());
    return chunk;
  });
  return [...chunks, ...splitChunk(overflowRecords)];
}
