import { type DatedRecordType, isDatedRecordType, type RecordType } from '@sorrel/domain';

import { StorageReadError } from '@/services/storage/StorageReadError';

import type { AppStore } from '../createStore';
import type { DeviceState } from '../deviceState/deviceState';
import { deviceStateSlice } from '../deviceState/deviceStateSlice';
import {
  type DateRange,
  listPartitionKeys,
  type Month,
  parsePartitionKey,
  type PartitionKey,
} from '../records/partitionKeys';
import { recordsSlice } from '../records/recordsSlice';
import type { Partition } from '../records/storedRecord';
import { syncSlice } from '../sync/syncSlice';
import type { AccountStorage } from './AccountStorage';
import { replayJournal } from './journal';
import type { PartitionRepository } from './PartitionRepository';
import type { StatePersister } from './StatePersister';
import {
  getDeviceStateKey,
  getMonthTotalsKey,
  type Manifest,
  monthTotalsSchema,
  STORAGE_RETRY_DELAY_MS,
} from './storageFormat';
import { storageStatusSlice } from './storageStatusSlice';

/**
 * Loads stored values into the store on demand, each once. After start-up a load never rejects: it
 * retries, so that a write that waits for it is delayed by a storage error but not lost.
 */
export class StateLoader {
  private readonly partitionLoads = new Map<PartitionKey, Promise<void>>();
  private readonly totalsLoads = new Map<Month, Promise<void>>();
  private readonly deviceStateLoads = new Map<string, Promise<void>>();
  private phase: 'starting' | 'running' | 'stopped' = 'starting';

  constructor(
    private readonly store: AppStore,
    private readonly storage: AccountStorage,
    private readonly repository: PartitionRepository,
    private readonly persister: StatePersister,
    private readonly initialManifest: Manifest,
    private readonly onQuarantine: () => void,
  ) {}

  /** Loads `keys` and every unsynced record. Rejects with `StorageReadError` on a failed read. */
  async start(keys: readonly PartitionKey[]): Promise<void> {
    const { cursor, openPartitionKeys } = this.initialManifest;
    await this.loadPartitions([...keys, ...openPartitionKeys]);
    // A cursor of zero can mean a lost manifest, and with it the list of open partitions.
    if (cursor === 0) await this.loadStoredPartitions('');
    this.phase = 'running';
  }

  async loadRecords(type: RecordType, range?: DateRange): Promise<void> {
    if (range) return this.loadPartitions(listPartitionKeys(type, range));
    if (!isDatedRecordType(type)) return this.loadPartitions([type]);
    if (type in this.store.getState().records.completeTypes) return;
    await this.loadStoredPartitions(`${type}/`);
    this.store.dispatch(recordsSlice.actions.markTypeComplete(type));
  }

  /** Loads the partitions of `type` whose stored JSON contains one of `texts`, and parses no other. */
  async loadRecordsContaining(type: DatedRecordType, texts: readonly string[]): Promise<void> {
    const keys = await this.retryRead(() => this.repository.listKeysContaining(`${type}/`, texts));
    await this.loadPartitions(keys);
  }

  listStoredPartitionKeys(prefix: string): Promise<PartitionKey[]> {
    return this.retryRead(() => this.repository.listKeys(prefix));
  }

  /** Loads every stored partition whose key begins with `prefix`. */
  private async loadStoredPartitions(prefix: string): Promise<void> {
    await this.loadPartitions(await this.listStoredPartitionKeys(prefix));
  }

  loadPartitions(keys: readonly PartitionKey[]): Promise<void> {
    return this.loadOnce(this.partitionLoads, keys, async (newKeys) => {
      const months = newKeys
        .map(parsePartitionKey)
        .flatMap(({ type, month }) => (type === 'foodEntry' && month ? month : []));
      const [partitions] = await Promise.all([
        this.readAll(newKeys, (key) => this.readPartition(key)),
        this.loadMonthTotals(months),
      ]);
      this.store.dispatch(recordsSlice.actions.setPartitions(partitions));
    });
  }

  loadMonthTotals(months: readonly Month[]): Promise<void> {
    return this.loadOnce(this.totalsLoads, months, async (newMonths) => {
      const monthTotals = await this.readAll(newMonths, async (month) => {
        const key = getMonthTotalsKey(month);
        const options = { onUnreadable: () => this.rebuildTotals(month) };
        const totals = (await this.storage.read(key, monthTotalsSchema, options)) ?? [];
        this.persister.markSaved(key, totals);
        return totals;
      });
      this.store.dispatch(recordsSlice.actions.setMonthTotals(monthTotals));
    });
  }

  loadDeviceState<Value>({ key, schema }: DeviceState<Value>): Promise<void> {
    return this.loadOnce(this.deviceStateLoads, [key], async () => {
      const storageKey = getDeviceStateKey(key);
      const value = await this.retryRead(() => this.storage.read(storageKey, schema));
      this.persister.markSaved(storageKey, value);
      this.store.dispatch(deviceStateSlice.actions.setValue({ key, value }));
    });
  }

  stop(): void {
    this.phase = 'stopped';
  }

  private async readPartition(key: PartitionKey): Promise<Partition> {
    const { journal, openPartitionKeys } = this.initialManifest;
    const partition = await this.repository.read(key, () => {
      if (openPartitionKeys.includes(key)) {
        this.store.dispatch(syncSlice.actions.setProgress({ isLossPossible: true }));
      }
      return this.restartPull();
    });
    return replayJournal(journal, key, partition);
  }

  /** Loading a partition derives its totals. The pull repeats that if the app is killed first. */
  private async rebuildTotals(month: Month): Promise<void> {
    await this.restartPull();
    // Not awaited, because it waits for the totals load that called this. The pull covers a failure.
    this.loadStoredPartitions(`foodEntry/${month}`).catch(() => undefined);
  }

  /** The reset cursor is stored before the unreadable value is replaced, so the pull is certain. */
  private async restartPull(): Promise<void> {
    this.store.dispatch(syncSlice.actions.resetCursor());
    if (!(await this.persister.flush())) throw new Error('the reset cursor could not be stored');
    this.onQuarantine();
  }

  private async loadOnce(
    loads: Map<string, Promise<void>>,
    keys: readonly string[],
    load: (newKeys: string[]) => Promise<void>,
  ): Promise<void> {
    const newKeys = [...new Set(keys)].filter((key) => !loads.has(key));
    if (newKeys.length > 0) {
      const newLoad = load(newKeys);
      newKeys.forEach((key) => loads.set(key, newLoad));
    }
    await Promise.all(new Set(keys.map((key) => loads.get(key))));
  }

  private async readAll<Value>(
    keys: readonly string[],
    read: (key: string) => Promise<Value>,
  ): Promise<Record<string, Value>> {
    const entries = keys.map(async (key) => [key, await this.retryRead(() => read(key))] as const);
    return Object.fromEntries(await Promise.all(entries));
  }

  private async retryRead<Value>(read: () => Promise<Value>): Promise<Value> {
    try {
      return await read();
    } catch (error) {
      if (this.phase === 'starting') throw new StorageReadError(error);
      this.store.dispatch(storageStatusSlice.actions.setReadError(true));
      await new Promise((resolve) => {
        if (this.phase === 'running') setTimeout(resolve, STORAGE_RETRY_DELAY_MS);
      });
      const value = await this.retryRead(read);
      this.store.dispatch(storageStatusSlice.actions.setReadError(false));
      return value;
    }
  }
}
