import {
  isRecordType,
  parseRecordData,
  pushedRecordSchema,
  type RecordData,
  type RecordType,
} from '@sorrel/domain';
import { z } from 'zod';

const syncStateSchema = z.enum(['pending', 'synced', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

/** A record as this device holds it. Pending records are the outbox. */
export const storedRecordSchema = pushedRecordSchema.extend({
  syncState: syncStateSchema,
  /** `updatedAt` of the last synced version that an unsynced record replaces. */
  baseUpdatedAt: z.int().optional(),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** The records that are loaded and saved together, by record key. */
export type Partition = Readonly<Record<string, StoredRecord>>;

/** A record that is not deleted and whose data this release can read. */
export interface MemberRecord<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  /** Equals `data.date` for a dated type. */
  date?: string;
  data: RecordData<Type>;
  updatedAt: number;
  syncState: SyncState;
}

/** Caches by argument identity. Records and partitions are immutable, so an entry is never stale. */
function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Returns `null` for a tombstone, and for a type or data that only a later release can read. */
export const toMemberRecord = memoizeByIdentity((record: StoredRecord): MemberRecord | null => {
  const { type, id, date, updatedAt, syncState } = record;
  if (!record.data || !isRecordType(type)) return null;
  const { data } = parseRecordData(type, record.data);
  return data ? { type, id, date, data, updatedAt, syncState } : null;
});

/** Returns the fields that a later release added to `record`, which an edit must not drop. */
export function getUnknownFields(record: StoredRecord | undefined): StoredRecord['data'] {
  const knownData = record && toMemberRecord(record)?.data;
  if (!knownData) return {};
  return Object.fromEntries(
    Object.entries(record.data ?? {}).filter(([field]) => !(field in knownData)),
  );
}

const listSortedRecords = memoizeByIdentity((partition: Partition) =>
  Object.entries(partition)
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .flatMap(([, record]) => toMemberRecord(record) ?? []),
);

/** Returns the readable records of a partition of `Type`, sorted by date and then by id. */
export function listMemberRecords<Type extends RecordType>(
  partition: Partition,
): MemberRecord<Type>[] {
  return listSortedRecords(partition) as MemberRecord<Type>[];
}

export const listUnsyncedRecords = memoizeByIdentity((partition: Partition) =>
  Object.values(partition).filter((record) => record.syncState !== 'synced'),
);

export const getJsonLength = memoizeByIdentity(
  (record: StoredRecord) => JSON.stringify(record).length,
);
