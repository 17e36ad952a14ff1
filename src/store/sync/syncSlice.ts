import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'error';

interface SyncProgress {
  /** The account's sequence number up to which this device holds every record. */
  cursor: number;
  /** Whether a pull has reached the end since the cursor was last zero. */
  hasPulledAll: boolean;
  lastSyncedAt: number | null;
}

interface SyncState extends SyncProgress {
  phase: SyncPhase;
}

const initialState: SyncState = {
  cursor: 0,
  hasPulledAll: false,
  lastSyncedAt: null,
  phase: 'idle',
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
    setPhase(state, { payload }: PayloadAction<SyncPhase>) {
      state.phase = payload;
    },
  },
});
