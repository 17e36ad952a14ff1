import { getRecordKey } from '@sorrel/domain';

import type { AppStore } from '../createStore';
import { getPartitionKey, type PartitionKey } from './partitionKeys';
import { recordsSlice } from './recordsSlice';
import type { StoredRecord } from './storedRecord';

/** Adds or replaces `records` in one action. Their partitions must be loaded. */
export function putRecords(store: AppStore, records: readonly StoredRecord[]): void {
  if (records.length === 0) return;
  const { partitions } = store.getState().records;
  const changedPartitions: Record<PartitionKey, Record<string, StoredRecord>> = {};
  for (const record of records) {
    const key = getPartitionKey(record);
    if (!(key in partitions)) throw new Error(`partition "${key}" must be loaded before a write`);
    const partition = (changedPartitions[key] ??= { ...partitions[key] });
    partition[getRecordKey(record)] = record;
  }
  store.dispatch(recordsSlice.actions.setPartitions(changedPartitions));
}
