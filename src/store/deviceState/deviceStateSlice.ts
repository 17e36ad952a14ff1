import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The loaded values by key. A value is `undefined` when nothing is stored. */
const initialState: Record<string, { value: unknown }> = {};

export const deviceStateSlice = createSlice({
  name: 'deviceState',
  initialState,
  reducers: {
    setValue(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = { value: payload.value };
    },
  },
});
