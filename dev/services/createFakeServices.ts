import { ObservableNetworkStatus } from '@/services/network/ObservableNetworkStatus';

import { FakeAppearance } from './FakeAppearance';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeImageService } from './FakeImageService';
import { FakePushService } from './FakePushService';
import { FakeStepSource } from './FakeStepSource';
import { FakeTimeZone } from './FakeTimeZone';
import { InMemoryFileStorage } from './InMemoryFileStorage';
import { InMemoryKeyValueStorage } from './InMemoryKeyValueStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates the controllable stand-ins that the tests and the dev entry start from. */
export function createFakeServices() {
  const clock = new FakeClock();
  return {
    appearance: new FakeAppearance(),
    billing: new FakeBilling(clock),
    clock,
    crashReporter: new FakeCrashReporter(),
    deviceSteps: new FakeStepSource('health'),
    fileSharing: new FakeFileSharing(),
    fileStorage: new InMemoryFileStorage(),
    fitbitSteps: new FakeStepSource('fitbit', false),
    images: new FakeImageService(),
    network: new ObservableNetworkStatus(),
    push: new FakePushService(),
    storage: new InMemoryKeyValueStorage(),
    supportEmail: 'support@sorrel.example',
    timeZone: new FakeTimeZone(),
  };
}
