import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { AppServices } from '@/services/AppServices';
import { getExportDirectory } from '@/services/fileStorage/exportDirectory';

import { refreshTimeZone } from '../calendar/refreshTimeZone';
import { trackCurrentDate } from '../calendar/trackCurrentDate';
import { selectUnsyncedRecords } from '../records/recordSelectors';
import { serverApi } from '../server/serverApi';
import type { Account } from './openAccount';
import { signOutAccount } from './signOutAccount';

/** Connects an open account to the app's life cycle. Returns a function that disconnects it. */
export function startAccount(account: Account, services: AppServices): () => void {
  const { store, scheduler } = account;
  void refreshTimeZone(account, services.timeZone);
  // A kill on the export screen leaves its file, which can be as large as all the photos.
  services.fileStorage
    .remove(getExportDirectory(account.accountId))
    .catch((error: unknown) => services.crashReporter.recordError(error));
  const stopTrackingDate = trackCurrentDate(store, services.clock);

  const stopListening = setupListeners(store.dispatch, (dispatch, queryEvents) => {
    const unsubscribeNetwork = services.network.subscribe((isOnline) => {
      dispatch(isOnline ? queryEvents.onOnline() : queryEvents.onOffline());
      void scheduler.sync();
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive') return;
      if (appState === 'active') void refreshTimeZone(account, services.timeZone);
      dispatch(appState === 'active' ? queryEvents.onFocus() : queryEvents.onFocusLost());
      // In the background a sync is only worth a request if it has something to push.
      const hasPendingRecords = selectUnsyncedRecords(store.getState(), 'pending').length > 0;
      if (appState === 'active' || hasPendingRecords) void scheduler.sync();
    });
    return () => {
      unsubscribeNetwork();
      subscription.remove();
    };
  });

  scheduler.start(({ reason }) => {
    if (reason === 'account_deleted') void signOutAccount(account, services);
    if (reason === 'token_revoked') void services.auth.signOut();
  });

  return () => {
    stopTrackingDate();
    stopListening();
    store.dispatch(serverApi.util.resetApiState());
  };
}
