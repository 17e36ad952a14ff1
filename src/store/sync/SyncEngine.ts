import {
  isMoveTombstone,
  limitBatchLength,
  MAX_CLOCK_SKEW_MS,
  MAX_PUSH_RECORD_COUNT,
  type PullRequest,
  type PullResponse,
  pushedRecordSchema,
  type PushRequest,
  type PushResponse,
} from '@sorrel/domain';

import type { Clock } from '@/services/clock/Clock';

import type { AppStore } from '../createStore';
import type { StateLoader } from '../persistence/StateLoader';
import type { StatePersister } from '../persistence/StatePersister';
import { getPartitionKey } from '../records/partitionKeys';
import { putRecords } from '../records/putRecords';
import { selectStoredRecord, selectUnsyncedRecords } from '../records/recordSelectors';
import { getJsonLength, type StoredRecord } from '../records/storedRecord';
import { mergeServerRecord } from './mergeServerRecord';
import { type ClockReading, resolvePushResult } from './resolvePushResult';
import { syncSlice } from './syncSlice';

export interface SyncTransport {
  push: (request: PushRequest) => Promise<PushResponse>;
  pull: (request: PullRequest) => Promise<PullResponse>;
}

/** Exchanges records with the server. Any request can be lost or repeated without harm. */
export class SyncEngine {
  private isStopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly loader: StateLoader,
    private readonly persister: StatePersister,
    private readonly transport: SyncTransport,
    private readonly clock: Clock,
  ) {}

  /** Pushes every pending record, then pulls to the end. Calls must not overlap. */
  async sync(): Promise<void> {
    let isUpToDate = false;
    while (!this.isStopped) {
      const batch = this.selectBatch();
      if (batch.length > 0) isUpToDate = await this.pushBatch(batch);
      else if (!isUpToDate) isUpToDate = await this.pullPage();
      else break;
    }
    const progress = { hasPulledAll: isUpToDate, lastSyncedAt: this.clock.now() };
    if (!this.isStopped) this.store.dispatch(syncSlice.actions.setProgress(progress));
  }

  requeueFailedRecords(): void {
    const records = selectUnsyncedRecords(this.store.getState(), 'failed');
    putRecords(
      this.store,
      records.map((record) => ({ ...record, syncState: 'pending' })),
    );
  }

  /** No request starts after this call, so none carries the next account's token. */
  stop(): void {
    this.isStopped = true;
  }

  private selectBatch(): StoredRecord[] {
    // The server refuses the tombstone of a move until it has the record on its new date.
    const records = selectUnsyncedRecords(this.store.getState(), 'pending').sort(
      (left, right) => Number(isMoveTombstone(left)) - Number(isMoveTombstone(right)),
    );
    return limitBatchLength(records.slice(0, MAX_PUSH_RECORD_COUNT), getJsonLength);
  }

  /** Resolves to whether the device holds everything that the server does. */
  private async pushBatch(batch: StoredRecord[]): Promise<boolean> {
    // A version that the server holds but a restart forgot could be issued again for other data.
    await this.persister.flush();
    if (this.isStopped) return false;
    const records = batch.map((record) => pushedRecordSchema.parse(record));
    const { results, previousCursor, cursor, serverTime } = await this.transport.push({ records });
    const clockReading = this.compareClocks(serverTime);
    const state = this.store.getState();
    const resolvedRecords = batch.flatMap((record, index) => {
      const result = results[index];
      // A record that was edited during the request stays pending.
      const isUnchanged = selectStoredRecord(state, record) === record;
      return result && isUnchanged ? resolvePushResult(record, result, clockReading) : [];
    });
    putRecords(this.store, resolvedRecords);
    // The edit of a version that is at the skew limit is acceptable only after time has passed.
    const isBeyondSkewLimit = resolvedRecords.some(
      ({ syncState, updatedAt }) =>
        syncState === 'pending' && updatedAt > serverTime + MAX_CLOCK_SKEW_MS,
    );
    if (isBeyondSkewLimit) throw new Error('corrected updatedAt exceeds MAX_CLOCK_SKEW_MS');
    return this.advanceCursor(previousCursor, cursor);
  }

  /** Resolves to whether the device holds everything that the server does. */
  private async pullPage(): Promise<boolean> {
    const previousCursor = this.store.getState().sync.cursor;
    const { records, cursor, hasMore, serverTime } = await this.transport.pull({
      cursor: previousCursor,
    });
    this.compareClocks(serverTime);
    await this.loader.loadPartitions(records.map(getPartitionKey));
    const state = this.store.getState();
    const mergedRecords = records.flatMap(
      (record) => mergeServerRecord(selectStoredRecord(state, record), record) ?? [],
    );
    putRecords(this.store, mergedRecords);
    return this.advanceCursor(previousCursor, cursor) && !hasMore;
  }

  private compareClocks(serverTime: number): ClockReading {
    const deviceTime = this.clock.now();
    this.store.dispatch(syncSlice.actions.setClockError(deviceTime - serverTime));
    return { deviceTime, serverTime };
  }

  /** Returns `false`, and keeps the cursor, when that would skip records. */
  private advanceCursor(expectedCursor: number, cursor: number): boolean {
    if (this.store.getState().sync.cursor !== expectedCursor) return false;
    this.store.dispatch(syncSlice.actions.setProgress({ cursor }));
    return true;
  }
}
