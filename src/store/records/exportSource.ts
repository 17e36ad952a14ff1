import type { RecordEnvelope } from '@sorrel/domain';

import type { Account } from '../account/openAccount';
import type { DateRange, Month } from './partitionKeys';
import { selectUnsyncedRecords } from './recordSelectors';
import type { MemberRecord } from './storedRecord';

/** What an export reads from this device. */
export interface ExportSource {
  accountId: string;
  /** Syncs if possible, and resolves to whether the device has downloaded the whole history. */
  completeHistory: () => Promise<boolean>;
  /** In ascending order. */
  listLoggedMonths: () => Month[];
  readFoodEntries: (range: DateRange) => Promise<MemberRecord<'foodEntry'>[]>;
  /** Tombstones included. */
  listUnsyncedRecords: () => RecordEnvelope[];
}

export function createExportSource({
  accountId,
  store,
  actions,
  scheduler,
}: Account): ExportSource {
  return {
    accountId,
    async completeHistory() {
      await scheduler.sync();
      return store.getState().sync.hasPulledAll;
    },
    listLoggedMonths: () =>
      Object.entries(store.getState().records.loggedDayMasks)
        .flatMap(([month, dayMask]) => (dayMask === 0 ? [] : month))
        .sort(),
    readFoodEntries: (range) => actions.readRecords('foodEntry', range),
    listUnsyncedRecords: () => [
      ...selectUnsyncedRecords(store.getState(), 'pending'),
      ...selectUnsyncedRecords(store.getState(), 'failed'),
    ],
  };
}
