import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Appearance, Platform } from 'react-native';

import { createApiClient } from '@/services/api/createApiClient';
import type { AppServices } from '@/services/AppServices';
import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { createHermesTimeZone } from '@/services/clock/createHermesTimeZone';
import { expoFileStorage } from '@/services/fileStorage/expoFileStorage';
import { expoImageService } from '@/services/images/expoImageService';
import { createNetInfoNetworkStatus } from '@/services/network/createNetInfoNetworkStatus';
import { createPhotoHost } from '@/services/photos/PhotoHost';
import { createExpoPushService } from '@/services/push/createExpoPushService';
import { expoFileSharing } from '@/services/sharing/expoFileSharing';

import type { EmulatorEnvironment } from './emulatorEnvironment';
import { browserFileSharing } from './preview/browserFileSharing';
import { browserFileStorage } from './preview/browserFileStorage';
import { createBrowserNetworkStatus } from './preview/createBrowserNetworkStatus';
import { consoleCrashReporter } from './services/consoleCrashReporter';
import { createEmulatorAuth } from './services/createEmulatorAuth';
import { createFakeServices } from './services/createFakeServices';

/** Real adapters that need a phone but no custom native module. */
function createPhoneServices(): Partial<AppServices> {
  return {
    appearance: Appearance,
    fileSharing: expoFileSharing,
    fileStorage: expoFileStorage,
    push: createExpoPushService(),
    timeZone: createHermesTimeZone(),
  };
}

/** Replacements for the stand-ins that only make sense in a browser. */
function createBrowserServices(): Partial<AppServices> {
  return { fileSharing: browserFileSharing, fileStorage: browserFileStorage };
}

export function createDevServices(environment: EmulatorEnvironment): AppServices {
  const isBrowser = Platform.OS === 'web';
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const auth = createFirebaseAuthService(
    createEmulatorAuth(environment, persistence),
    AsyncStorage,
  );
  return {
    ...createFakeServices(),
    api: createApiClient(environment.functionsUrl, auth),
    auth,
    crashReporter: consoleCrashReporter,
    images: expoImageService,
    network: isBrowser ? createBrowserNetworkStatus() : createNetInfoNetworkStatus(),
    photoHost: createPhotoHost(environment.functionsUrl),
    storage: AsyncStorage,
    ...(isBrowser ? createBrowserServices() : createPhoneServices()),
  };
}
