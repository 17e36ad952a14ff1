import { HABIT_RECORD_IDS } from '@sorrel/domain';
import { shallowEqual, useDispatch } from 'react-redux';

import type { RootState } from '../createStore';
import { selectUnsyncedRecords } from '../records/recordSelectors';
import { useAppSelector } from '../useAppSelector';
import { type SyncPhase, syncSlice } from './syncSlice';

interface SyncStatus {
  phase: SyncPhase;
  pendingCount: number;
  /** Number of records that the server rejected. `syncNow` sends them again. */
  failedCount: number;
  lastSyncedAt: number | null;
  /** Whether the device's storage is failing. Reads and writes are retried until it recovers. */
  hasStorageError: boolean;
  isClockWrong: boolean;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  return {
    phase: state.sync.phase,
    pendingCount: selectUnsyncedRecords(state, 'pending').length,
    failedCount: selectUnsyncedRecords(state, 'failed').length,
    lastSyncedAt: state.sync.lastSyncedAt,
    hasStorageError: state.storageStatus.hasReadError || state.storageStatus.hasWriteError,
    isClockWrong: state.sync.isClockWrong,
  };
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus, shallowEqual);
}

/** Unlike `useSyncStatus`, it does not render again with each write and sync. */
export function useSyncFaults(): Pick<
  SyncStatus,
  'failedCount' | 'hasStorageError' | 'isClockWrong'
> {
  return useAppSelector((state) => {
    const { failedCount, hasStorageError, isClockWrong } = selectSyncStatus(state);
    return { failedCount, hasStorageError, isClockWrong };
  }, shallowEqual);
}

/** Returns whether this device has completed a sync of the account. */
export function useHasSynced(): boolean {
  return useAppSelector(({ sync }) => sync.lastSyncedAt !== null);
}

/** Counts what signing out would lose. A suggested habit is not the member's own change. */
export function selectUnsyncedChangeCount(state: RootState): number {
  return [
    ...selectUnsyncedRecords(state, 'pending'),
    ...selectUnsyncedRecords(state, 'failed'),
  ].filter(({ type, id }) => type !== 'habit' || id !== HABIT_RECORD_IDS.suggestion).length;
}

export function useUnsyncedChangeCount(): number {
  return useAppSelector(selectUnsyncedChangeCount);
}

/** Returns whether the last attempt to sync failed, so that pending records have to wait. */
export function useIsSyncDelayed(): boolean {
  return useAppSelector(({ sync }) => sync.isDelayed);
}

/** Returns whether corrupt storage may have lost unsynced records, until `dismiss` is called. */
export function useLossNotice(): { isVisible: boolean; dismiss: () => void } {
  const dispatch = useDispatch();
  return {
    isVisible: useAppSelector(({ sync }) => sync.isLossPossible),
    dismiss: () => void dispatch(syncSlice.actions.setProgress({ isLossPossible: false })),
  };
}
