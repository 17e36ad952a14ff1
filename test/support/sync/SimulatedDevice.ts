import type { ApiClient } from '@/services/api/createApiClient';
import type { Clock } from '@/services/clock/Clock';
import { ObservableNetworkStatus } from '@/services/network/ObservableNetworkStatus';
import { type Account, openAccount } from '@/store/account/openAccount';
import type { RootState } from '@/store/createStore';
import type { SyncTransport } from '@/store/sync/SyncEngine';

import { InMemoryFileStorage } from '../../../dev/services/InMemoryFileStorage';
import { InMemoryKeyValueStorage } from '../../../dev/services/InMemoryKeyValueStorage';

export type NetworkFault = 'dropRequest' | 'dropResponse';

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** A phone's store, storage and sync engine without a UI. It syncs only when told to. */
export class SimulatedDevice {
  storage = new InMemoryKeyValueStorage();
  clockSkewMs = 0;
  /** The fault of each next request, in order; `null` is a request without a fault. */
  faults: (NetworkFault | null)[] = [];
  /** Awaited after the server has handled a request and before the device gets the response. */
  onRequestHandled: (() => Promise<unknown>) | undefined;
  private openedAccount: Account | undefined;
  private isKillScheduled = false;

  constructor(
    private readonly server: SyncTransport,
    private readonly clock: Clock,
  ) {}

  get account(): Account {
    if (!this.openedAccount) throw new Error('account requires a call of launch');
    return this.openedAccount;
  }

  get actions(): Account['actions'] {
    return this.account.actions;
  }

  get state(): RootState {
    return this.account.store.getState();
  }

  /** Closes the running app, if any, and opens `accountId` from storage. */
  async launch(accountId = 'member'): Promise<this> {
    await this.openedAccount?.close();
    const sync = {
      push: { mutate: this.wrapRequest((request) => this.server.push(request)) },
      pull: { query: this.wrapRequest((request) => this.server.pull(request)) },
    } satisfies { push: { mutate: SyncTransport['push'] }; pull: { query: SyncTransport['pull'] } };
    this.openedAccount = await openAccount(accountId, {
      api: { sync } as unknown as ApiClient,
      clock: { now: () => this.clock.now() + this.clockSkewMs },
      fileStorage: new InMemoryFileStorage(),
      network: new ObservableNetworkStatus(),
      storage: this.storage,
    });
    return this;
  }

  /** Launches again from exactly what has been stored, as after the process was killed. */
  async relaunchAfterKill(remainingWriteCount = Infinity): Promise<void> {
    this.storage = new InMemoryKeyValueStorage(this.storage.values);
    this.storage.remainingWriteCount = remainingWriteCount;
    await this.launch();
  }

  /** Runs `action`, kills the app after `writeCount` storage writes, and launches it again. */
  async killDuring(action: () => Promise<unknown>, writeCount: number): Promise<void> {
    await this.account.flush();
    this.storage.remainingWriteCount = writeCount;
    this.isKillScheduled = true;
    await action();
    await this.account.flush();
    this.isKillScheduled = false;
    await this.relaunchAfterKill();
  }

  private wrapRequest<Request, Response>(
    send: (request: Request) => Promise<Response>,
  ): (request: Request) => Promise<Response> {
    return async (request) => {
      const isKilled = this.isKillScheduled && this.storage.remainingWriteCount === 0;
      if (isKilled) throw new Error('app was killed before the request');
      const fault = this.faults.shift();
      if (fault === 'dropRequest') throw new Error('request was dropped');
      const response = copyAsJson(await send(copyAsJson(request)));
      if (fault === 'dropResponse') throw new Error('response was dropped');
      await this.onRequestHandled?.();
      return response;
    };
  }
}
