import '@/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { getEmulatorEnvironment } from './emulatorEnvironment';
import { getBundleServerAddress } from './getBundleServerAddress';
import { getPorts } from './ports';
import { adaptBrowserElements } from './preview/adaptBrowserElements';
import { browserComponents } from './preview/browserComponents';
import { emulateFontScale } from './preview/emulateFontScale';

// The emulators run on the host that serves the bundle, at the same port offset.
const { host, port } = getBundleServerAddress();
const services = createDevServices(getEmulatorEnvironment(host, port - getPorts(0).metro));
const platformComponents = Platform.OS === 'web' ? browserComponents : undefined;
if (Platform.OS === 'web') {
  adaptBrowserElements();
  emulateFontScale();
}

// Lets the debugger console and the browser tests control the stand-ins.
Object.assign(globalThis, { devServices: services });

registerRootComponent(() => createElement(App, { services, platformComponents }));
