import type { ApiClient } from './api/createApiClient';
import type { NativeAppearance } from './appearance/NativeAppearance';
import type { AuthService } from './auth/AuthService';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { TimeZone } from './clock/TimeZone';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { FileStorage } from './fileStorage/FileStorage';
import type { ImageService } from './images/ImageService';
import type { NetworkStatus } from './network/NetworkStatus';
import type { PhotoHost } from './photos/PhotoHost';
import type { PushService } from './push/PushService';
import type { FileSharing } from './sharing/FileSharing';
import type { StepSource } from './steps/StepSource';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Every device and outside service that the app uses. An entry point supplies the adapters. */
export interface AppServices {
  api: ApiClient;
  appearance: NativeAppearance;
  auth: AuthService;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  deviceSteps: StepSource;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  fitbitSteps: StepSource;
  images: ImageService;
  network: NetworkStatus;
  photoHost: PhotoHost;
  push: PushService;
  storage: KeyValueStorage;
  supportEmail: string;
  timeZone: TimeZone;
}
