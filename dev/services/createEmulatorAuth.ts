import { initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';

import type { EmulatorEnvironment } from '../emulatorEnvironment';

/** Each `appName` has its own signed-in user, which lets one process act as several devices. */
export function createEmulatorAuth(
  environment: EmulatorEnvironment,
  persistence: Persistence,
  appName?: string,
): Auth {
  const auth = initializeAuth(initializeApp(environment.firebaseOptions, appName), { persistence });
  connectAuthEmulator(auth, environment.authEmulatorUrl, { disableWarnings: true });
  return auth;
}
