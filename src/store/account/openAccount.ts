import { toLocalDate } from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';

import type { AppServices } from '@/services/AppServices';
import { StorageReadError } from '@/services/storage/StorageReadError';

import { type AppStore, createStore } from '../createStore';
import { AccountStorage } from '../persistence/AccountStorage';
import { PartitionRepository } from '../persistence/PartitionRepository';
import { StateLoader } from '../persistence/StateLoader';
import { StatePersister } from '../persistence/StatePersister';
import { type Manifest, MANIFEST_KEY, manifestSchema } from '../persistence/storageFormat';
import { getPartitionKey } from '../records/partitionKeys';
import { createRecordActions, type RecordActions } from '../records/recordActions';
import { recordsSlice } from '../records/recordsSlice';
import { SyncEngine } from '../sync/SyncEngine';
import { SyncScheduler } from '../sync/SyncScheduler';
import { syncSlice } from '../sync/syncSlice';
import { eraseAccount } from './eraseAccount';

type AccountServices = Pick<AppServices, 'api' | 'clock' | 'fileStorage' | 'network' | 'storage'>;

/** The local data of one signed-in account, and the parts that keep it stored and synced. */
export interface Account {
  accountId: string;
  deviceId: string;
  store: AppStore;
  loader: StateLoader;
  scheduler: SyncScheduler;
  actions: RecordActions & { syncNow: () => Promise<void> };
  signOutCleanups: Set<() => Promise<void> | void>;
  /** Resolves to whether the current state is stored. */
  flush: () => Promise<boolean>;
  /** Stops syncing and stores the current state. */
  close: () => Promise<void>;
  /** Closes the account and removes its data from the device. */
  erase: () => Promise<void>;
}

function createManifest(): Manifest {
  return {
    deviceId: createUuid(),
    cursor: 0,
    hasPulledAll: false,
    isLossPossible: false,
    lastSyncedAt: null,
    clockLagMs: 0,
    openPartitionKeys: [],
    journal: [],
    loggedDayMasks: {},
    recentTargetPeriods: [],
  };
}

/** Loads what Today needs and every unsynced record. It starts no timer and no request. */
export async function openAccount(
  accountId: string,
  { api, clock, fileStorage, network, storage }: AccountServices,
): Promise<Account> {
  const accountStorage = new AccountStorage(storage, accountId);
  const storedManifest = await accountStorage
    .read(MANIFEST_KEY, manifestSchema)
    .catch((error: unknown) => {
      throw new StorageReadError(error);
    });
  const manifest = storedManifest ?? createManifest();
  const { deviceId, loggedDayMasks, recentTargetPeriods } = manifest;
  const { cursor, hasPulledAll, isLossPossible, lastSyncedAt, clockLagMs } = manifest;

  const date = toLocalDate(clock.now());
  const store = createStore({ api, clock, fileStorage }, date);
  store.dispatch(
    syncSlice.actions.setProgress({
      cursor,
      hasPulledAll,
      isLossPossible,
      lastSyncedAt,
      clockLagMs,
    }),
  );
  store.dispatch(recordsSlice.actions.setStartUpIndex({ loggedDayMasks, recentTargetPeriods }));

  const syncSoon = (): void => scheduler.syncSoon();
  const repository = new PartitionRepository(accountStorage);
  const persister = new StatePersister(store, accountStorage, repository, manifest);
  persister.markSaved(MANIFEST_KEY, storedManifest);
  const loader = new StateLoader(store, accountStorage, repository, persister, manifest, syncSoon);
  const transport = { push: api.sync.push.mutate, pull: api.sync.pull.query };
  const engine = new SyncEngine(store, loader, persister, transport, clock);
  const scheduler = new SyncScheduler(store, engine, network);

  async function close(): Promise<void> {
    scheduler.stop();
    loader.stop();
    await persister.stop();
    accountStorage.close();
  }

  try {
    await loader.start([
      'profile',
      getPartitionKey({ type: 'foodEntry', date }),
      getPartitionKey({ type: 'waterEntry', date }),
    ]);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    accountId,
    deviceId,
    store,
    loader,
    scheduler,
    actions: {
      ...createRecordActions({ store, loader, clock, deviceId, onWrite: syncSoon }),
      syncNow() {
        engine.requeueFailedRecords();
        return scheduler.sync();
      },
    },
    signOutCleanups: new Set(),
    flush: () => persister.flush(),
    close,
    async erase() {
      await close();
      await eraseAccount(accountId, { fileStorage, storage });
    },
  };
}
