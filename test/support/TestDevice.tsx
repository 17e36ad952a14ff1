import { act, cleanupAsync, render } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { App } from '@/App';
import { createApiClient } from '@/services/api/createApiClient';
import type { AppServices } from '@/services/AppServices';
import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { createPhotoHost } from '@/services/photos/PhotoHost';

import { createEmulatorAuth } from '../../dev/services/createEmulatorAuth';
import { createFakeServices, type FakeServices } from '../../dev/services/createFakeServices';
import { InMemoryKeyValueStorage } from '../../dev/services/InMemoryKeyValueStorage';
import { TEST_PASSWORD } from './authEmulator';
import { testEnvironment } from './testEnvironment';

const nodeFetch = globalThis.fetch;
let openDevice: TestDevice | undefined;

beforeEach(() => {
  // Real responses update the app at any time, so React must not warn about updates outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => openDevice?.close());

/** A phone whose storage and stand-ins outlive the app. One device runs the app at a time. */
export class TestDevice {
  readonly services: FakeServices;
  private readonly firebaseAppName = randomUUID();
  private readonly authStorage = new InMemoryKeyValueStorage();

  constructor(services: Partial<FakeServices> = {}) {
    this.services = { ...createFakeServices(), ...services };
  }

  /** Closes whichever app is running and starts this device's, signed in as `email` if given. */
  async launch(email?: string): Promise<void> {
    await openDevice?.close();
    openDevice = this;
    // The Firebase SDK accepts no fetch argument, so airplane mode has to replace the global one.
    globalThis.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
      this.services.network.isOnline()
        ? nodeFetch(input, init)
        : Promise.reject(new TypeError('Network request failed'));

    const services = this.createAppServices();
    if (email) await services.auth.signInWithPassword(email, TEST_PASSWORD);
    render(<App services={services} />);
    // Lets the providers finish their first reads from storage.
    await act(() => Promise.resolve());
  }

  async close(): Promise<void> {
    openDevice = undefined;
    await cleanupAsync();
    globalThis.fetch = nodeFetch;
    await deleteApp(getApp(this.firebaseAppName));
  }

  setOnline(isOnline: boolean): void {
    act(() => this.services.network.setOnline(isOnline));
  }

  private createAppServices(): AppServices {
    const persistence = getReactNativePersistence(this.authStorage);
    const auth = createFirebaseAuthService(
      createEmulatorAuth(testEnvironment, persistence, this.firebaseAppName),
      this.authStorage,
    );
    return {
      ...this.services,
      api: createApiClient(testEnvironment.functionsUrl, auth),
      photoHost: createPhotoHost(testEnvironment.functionsUrl),
      auth,
    };
  }
}
