import '@/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { getEmulatorEnvironment } from './emulatorEnvironment';
import { browserComponents } from './preview/browserComponents';

const environment = getEmulatorEnvironment(
  process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1',
  Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0),
);
const services = createDevServices(environment);
const platformComponents = Platform.OS === 'web' ? browserComponents : undefined;

registerRootComponent(() => createElement(App, { services, platformComponents }));
