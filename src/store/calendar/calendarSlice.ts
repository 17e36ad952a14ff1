import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '@sorrel/domain';

interface CalendarState {
  currentDate: LocalDate;
  /** A past date that the member opened, or `null` to follow `currentDate`. */
  selectedDate: LocalDate | null;
}

const initialState: CalendarState = { currentDate: '1970-01-01', selectedDate: null };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    /** A new day clears the selection, so that the next meal is not logged to an old date. */
    setCurrentDate: (state, { payload }: PayloadAction<LocalDate>) =>
      payload === state.currentDate ? state : { currentDate: payload, selectedDate: null },
    selectDate(state, { payload }: PayloadAction<LocalDate>) {
      state.selectedDate = payload < state.currentDate ? payload : null;
    },
  },
});
