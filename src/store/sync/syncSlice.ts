import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'error';

interface SyncProgress {
  /** The account's sequence number up to which this device holds every record. */
  cursor: number;
  /** Whether a pull has reached the end since the cursor was last zero. */
  hasPulledAll: boolean;
  /** Whether a partition with unsynced records was corrupt, until the member dismisses the notice. */
  isLossPossible: boolean;
  lastSyncedAt: number | null;
  /** How far the device clock was behind the server's at the last response. Writes add it. */
  clockLagMs: number;
}

interface SyncState extends SyncProgress {
  phase: SyncPhase;
  /** Whether the last finished attempt failed. Unlike `phase`, it holds during a retry. */
  isDelayed: boolean;
  /** Whether the device clock was more than a day from the server's at the last response. */
  isClockWrong: boolean;
}

const initialState: SyncState = {
  cursor: 0,
  hasPulledAll: false,
  isLossPossible: false,
  lastSyncedAt: null,
  clockLagMs: 0,
  phase: 'idle',
  isDelayed: false,
  isClockWrong: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setProgress: (state, { payload }: PayloadAction<Partial<SyncProgress>>) => ({
      ...state,
      ...payload,
    }),
    resetCursor: (state) => ({ ...state, cursor: 0, hasPulledAll: false }),
    setClockError(state, { payload: errorMs }: PayloadAction<number>) {
      state.clockLagMs = Math.max(0, -errorMs);
      state.isClockWrong = Math.abs(errorMs) > millisecondsInDay;
    },
    setPhase(state, { payload }: PayloadAction<SyncPhase>) {
      state.phase = payload;
      if (payload !== 'syncing') state.isDelayed = payload !== 'idle';
    },
  },
});
