import { Platform } from 'react-native';

import type { AppServices } from '@/services/AppServices';
import { createNetInfoNetworkStatus } from '@/services/network/createNetInfoNetworkStatus';

import type { EmulatorEnvironment } from './emulatorEnvironment';
import { consoleCrashReporter } from './services/consoleCrashReporter';
import { createFakeServices } from './services/createFakeServices';

/** Real adapters that need a phone but no custom native module. */
function createPhoneServices(): Partial<AppServices> {
  return {};
}

/** Replacements for the stand-ins that only make sense in a browser. */
function createBrowserServices(): Partial<AppServices> {
  return {};
}

export function createDevServices(environment: EmulatorEnvironment): AppServices {
  return {
    ...createFakeServices(),
    crashReporter: consoleCrashReporter,
    network: createNetInfoNetworkStatus(),
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
  };
}
