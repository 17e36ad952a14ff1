import { millisecondsInMinute } from 'date-fns/constants';

import { type ApiFailure, getApiFailure } from '@/services/api/apiFailure';
import { calculateBackoffMs } from '@/services/api/calculateBackoffMs';
import type { NetworkStatus } from '@/services/network/NetworkStatus';

import type { AppStore } from '../createStore';
import type { SyncEngine } from './SyncEngine';
import { type SyncPhase, syncSlice } from './syncSlice';

/** Long enough to send a burst of taps as one request. */
const WRITE_DEBOUNCE_MS = 400;
const POLL_INTERVAL_MS = 5 * millisecondsInMinute;
const BACKOFF = { initialMs: 2000, maxMs: POLL_INTERVAL_MS };

/** Runs one sync at a time, and decides when the next one is due. */
export class SyncScheduler {
  private isRunning = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastSync: Promise<void> = Promise.resolve();
  private queuedSync: Promise<void> | undefined;
  private failureCount = 0;
  private onFinalFailure: ((failure: ApiFailure) => void) | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly engine: SyncEngine,
    private readonly network: NetworkStatus,
  ) {}

  /** Syncs now, and from then on after writes, after failures and periodically. */
  start(onFinalFailure: (failure: ApiFailure) => void): void {
    this.isRunning = true;
    this.onFinalFailure = onFinalFailure;
    void this.sync();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
    this.engine.stop();
  }

  syncSoon(): void {
    this.schedule(WRITE_DEBOUNCE_MS);
  }

  /** Resolves after a sync that began after this call. The outcome is the store's sync phase. */
  sync(): Promise<void> {
    this.queuedSync ??= this.lastSync.then(() => {
      this.queuedSync = undefined;
      return this.runSync();
    });
    this.lastSync = this.queuedSync;
    return this.queuedSync;
  }

  private async runSync(): Promise<void> {
    this.schedule(POLL_INTERVAL_MS);
    if (!this.network.isOnline()) return this.setPhase('offline');
    this.setPhase('syncing');
    try {
      await this.engine.sync();
      this.failureCount = 0;
      this.setPhase('idle');
    } catch (error) {
      const failure = getApiFailure(error);
      this.setPhase(failure.kind === 'offline' ? 'offline' : 'error');
      if (failure.kind === 'final') this.onFinalFailure?.(failure);
      else this.scheduleRetry();
    }
  }

  /** Exponential backoff with jitter, so that devices do not return together after an outage. */
  private scheduleRetry(): void {
    const delayMs = calculateBackoffMs(this.failureCount, BACKOFF);
    this.failureCount += 1;
    this.schedule(delayMs * (0.5 + Math.random() / 2));
  }

  private schedule(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isRunning) this.timer = setTimeout(() => void this.sync(), delayMs);
  }

  private setPhase(phase: SyncPhase): void {
    this.store.dispatch(syncSlice.actions.setPhase(phase));
  }
}
