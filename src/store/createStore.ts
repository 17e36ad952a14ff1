import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { LocalDate } from '@sorrel/domain';

import { calendarSlice } from './calendar/calendarSlice';
import { deviceStateSlice } from './deviceState/deviceStateSlice';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { recordsSlice } from './records/recordsSlice';
import { serverApi, type ThunkExtra } from './server/serverApi';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineSlices(
  calendarSlice,
  deviceStateSlice,
  recordsSlice,
  serverApi,
  storageStatusSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/** Creates the store of one account, so that no state or cached response outlives a sign-out. */
export function createStore(extraArgument: ThunkExtra, currentDate: LocalDate): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { calendar: { currentDate, selectedDate: null } },
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse every loaded record on each action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
}
