import '@/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { readEnvironment } from '@/environment';
import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/clock/systemClock';
import { createCrashlyticsReporter } from '@/services/crashReporter/createCrashlyticsReporter';
import { createNetInfoNetworkStatus } from '@/services/network/createNetInfoNetworkStatus';

const environment = readEnvironment();

const services: AppServices = {
  clock: systemClock,
  crashReporter: createCrashlyticsReporter(),
  network: createNetInfoNetworkStatus(),
};

registerRootComponent(() => createElement(App, { services }));
