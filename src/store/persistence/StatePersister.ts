import { isSameJson } from '@sorrel/domain';

import type { AppStore, RootState } from '../createStore';
import { getPartitionKey, type PartitionKey } from '../records/partitionKeys';
import { listUnsyncedRecords } from '../records/storedRecord';
import type { AccountStorage } from './AccountStorage';
import { createJournal } from './journal';
import type { PartitionRepository } from './PartitionRepository';
import {
  getDeviceStateKey,
  getMonthTotalsKey,
  type Manifest,
  MANIFEST_KEY,
  STORAGE_RETRY_DELAY_MS,
} from './storageFormat';
import { storageStatusSlice } from './storageStatusSlice';

/** Writes every state change to storage, in an order that is safe to interrupt at any point. */
export class StatePersister {
  /** The last value read from or written to each key other than a chunk's. */
  private readonly savedValues = new Map<string, unknown>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);
  private queuedFlush: Promise<boolean> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly storage: AccountStorage,
    private readonly repository: PartitionRepository,
    private savedManifest: Manifest,
  ) {
    let previousState = store.getState();
    store.subscribe(() => {
      const state = store.getState();
      const hasChanged =
        state.records !== previousState.records ||
        state.deviceState !== previousState.deviceState ||
        state.sync !== previousState.sync;
      previousState = state;
      if (hasChanged) void this.flush();
    });
  }

  markSaved(key: string, value: unknown): void {
    this.savedValues.set(key, value);
  }

  /** Resolves to whether the current state was stored. A failed flush is retried. */
  flush(): Promise<boolean> {
    this.queuedFlush ??= this.lastFlush.then(() => {
      this.queuedFlush = undefined;
      return this.runFlush();
    });
    this.lastFlush = this.queuedFlush;
    return this.queuedFlush;
  }

  /** Stores the current state and stops retrying. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.flush();
  }

  private async runFlush(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    const isStored = await this.writeState(this.store.getState()).then(
      () => true,
      () => false,
    );
    if (!isStored && !this.isStopped) {
      this.retryTimer = setTimeout(() => void this.flush(), STORAGE_RETRY_DELAY_MS);
    }
    if (this.store.getState().storageStatus.hasWriteError === isStored) {
      this.store.dispatch(storageStatusSlice.actions.setWriteError(!isStored));
    }
    return isStored;
  }

  /**
   * The manifest lists a partition before the partition changes, so that the next start finds its
   * unsynced records and repairs its totals. Its journal completes an interrupted change of several
   * partitions. The cursor is stored after the records that it covers.
   */
  private async writeState(state: RootState): Promise<void> {
    const changedPartitions = Object.entries(state.records.partitions).filter(
      ([key, partition]) => !this.repository.isSaved(key, partition),
    );
    const openKeys = new Set(this.savedManifest.openPartitionKeys);
    changedPartitions.forEach(([key]) => openKeys.add(key));
    const journal =
      changedPartitions.length > 1
        ? createJournal(
            changedPartitions.flatMap(([key, partition]) =>
              this.repository.listUnsavedRecords(key, partition),
            ),
          )
        : this.savedManifest.journal;
    await this.writeManifest({ openPartitionKeys: [...openKeys], journal });

    for (const [key, partition] of changedPartitions) await this.repository.write(key, partition);
    for (const [month, totals] of Object.entries(state.records.monthTotals)) {
      await this.writeValue(getMonthTotalsKey(month), totals);
    }
    for (const [key, { value }] of Object.entries(state.deviceState)) {
      await this.writeValue(getDeviceStateKey(key), value);
    }
    await this.writeManifest(this.createManifestChanges(state, [...openKeys]));
  }

  private createManifestChanges(
    { records: { partitions, loggedDayMasks, recentTargetPeriods }, sync }: RootState,
    openKeys: PartitionKey[],
  ): Partial<Manifest> {
    const unloadedKeys = openKeys.filter((key) => !(key in partitions));
    const unsyncedKeys = Object.entries(partitions)
      .filter(([, partition]) => listUnsyncedRecords(partition).length > 0)
      .map(([key]) => key);
    const { cursor, hasPulledAll, isLossPossible, lastSyncedAt, clockLagMs } = sync;
    const openPartitionKeys = [...unloadedKeys, ...unsyncedKeys];
    return {
      cursor,
      hasPulledAll,
      isLossPossible,
      lastSyncedAt,
      clockLagMs,
      openPartitionKeys,
      journal: this.savedManifest.journal.filter(
        (record) => !(getPartitionKey(record) in partitions),
      ),
      loggedDayMasks,
      recentTargetPeriods,
    };
  }

  private async writeManifest(changes: Partial<Manifest>): Promise<void> {
    const manifest = { ...this.savedManifest, ...changes };
    await this.writeValue(MANIFEST_KEY, manifest);
    this.savedManifest = manifest;
  }

  private async writeValue(key: string, value: unknown): Promise<void> {
    const savedValue = this.savedValues.get(key);
    if (value === savedValue) return;
    if (!isSameJson(value, savedValue)) await this.storage.write(key, value);
    this.savedValues.set(key, value);
  }
}
