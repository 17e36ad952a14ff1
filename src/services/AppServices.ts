import type { AuthService } from './auth/AuthService';
import type { Clock } from './clock/Clock';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { NetworkStatus } from './network/NetworkStatus';

/** Every device and outside service that the app uses. An entry point supplies the adapters. */
export interface AppServices {
  auth: AuthService;
  clock: Clock;
  crashReporter: CrashReporter;
  network: NetworkStatus;
}
