// Must be first: i18next needs Intl.PluralRules when it is initialised.
import '@/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { createElement } from 'react';
import { Appearance, Platform } from 'react-native';

import { App } from '@/App';
import { readEnvironment } from '@/environment';
import { refreshInBackground } from '@/refreshInBackground';
import { createApiClient } from '@/services/api/createApiClient';
import type { AppServices } from '@/services/AppServices';
import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { registerHourlyTask } from '@/services/backgroundTask/registerHourlyTask';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { createHermesTimeZone } from '@/services/clock/createHermesTimeZone';
import { systemClock } from '@/services/clock/systemClock';
import { createCrashlyticsReporter } from '@/services/crashReporter/createCrashlyticsReporter';
import { expoFileStorage } from '@/services/fileStorage/expoFileStorage';
import { expoImageService } from '@/services/images/expoImageService';
import { createNetInfoNetworkStatus } from '@/services/network/createNetInfoNetworkStatus';
import { createPhotoHost } from '@/services/photos/PhotoHost';
import { createExpoPushService } from '@/services/push/createExpoPushService';
import { createFitbitStepSource } from '@/services/steps/createFitbitStepSource';
import { expoFileSharing } from '@/services/sharing/expoFileSharing';
import { healthConnectStepSource } from '@/services/steps/healthConnectStepSource';
import { healthKitStepSource } from '@/services/steps/healthKitStepSource';

const environment = readEnvironment();
const firebaseAuth = initializeAuth(initializeApp(environment.firebaseOptions), {
  persistence: getReactNativePersistence(AsyncStorage),
});
const auth = createFirebaseAuthService(firebaseAuth, AsyncStorage);
const api = createApiClient(environment.functionsUrl, auth);

const services: AppServices = {
  api,
  appearance: Appearance,
  auth,
  billing: unavailableBilling,
  clock: systemClock,
  crashReporter: createCrashlyticsReporter(),
  deviceSteps: Platform.OS === 'ios' ? healthKitStepSource : healthConnectStepSource,
  fileSharing: expoFileSharing,
  fileStorage: expoFileStorage,
  fitbitSteps: createFitbitStepSource(api),
  images: expoImageService,
  network: createNetInfoNetworkStatus(),
  photoHost: createPhotoHost(environment.functionsUrl),
  push: createExpoPushService(),
  storage: AsyncStorage,
  supportEmail: environment.supportEmail,
  timeZone: createHermesTimeZone(),
};

registerHourlyTask(() => refreshInBackground(services), services.crashReporter);
registerRootComponent(() => createElement(App, { services }));
