import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasReadError: false, hasWriteError: false },
  reducers: {
    setReadError(state, { payload }: PayloadAction<boolean>) {
      state.hasReadError = payload;
    },
    setWriteError(state, { payload }: PayloadAction<boolean>) {
      state.hasWriteError = payload;
    },
  },
});
