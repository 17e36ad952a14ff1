import { openCatalog } from '../../../functions/src/catalog/catalog';
import type { InstanceLimits } from '../../../functions/src/instanceLimits';
import { createJwsEntitlementVerifier } from '../../../functions/src/subscriptions/createJwsEntitlementVerifier';
import { DEV_ENTITLEMENT_PUBLIC_KEY_PEM } from '../../billing/entitlementKeys';
import { TEST_CATALOG_DIRECTORY } from '../../catalogEnvironment';
import { FakeClock } from '../../services/FakeClock';
import { FakeMailer } from './FakeMailer';
import { FakeMealPhotoAnalyzer } from './FakeMealPhotoAnalyzer';
import { FakePushSender } from './FakePushSender';

/** Tests and benchmarks replay hours of use in seconds, and all from one address. */
const UNLIMITED: InstanceLimits = {
  accountCallsPerMinute: Number.MAX_SAFE_INTEGER,
  anonymousRequestsPerMinute: Number.MAX_SAFE_INTEGER,
  photoRequestsPerMinute: Number.MAX_SAFE_INTEGER,
  accountLookupIntervalMs: 0,
};

export type FakeServerServices = ReturnType<typeof createFakeServerServices>;

/**
 * Creates the controllable stand-ins that the backend tests and the dev functions start from.
 * The default `catalogDirectory` exists only after the test backend has started once.
 */
export function createFakeServerServices(catalogDirectory: string = TEST_CATALOG_DIRECTORY) {
  return {
    catalog: openCatalog(catalogDirectory),
    clock: new FakeClock(),
    entitlementVerifier: createJwsEntitlementVerifier(DEV_ENTITLEMENT_PUBLIC_KEY_PEM),
    instanceLimits: UNLIMITED,
    mailer: new FakeMailer(),
    photoAnalyzer: new FakeMealPhotoAnalyzer(),
    pushSenders: { android: new FakePushSender(), ios: new FakePushSender() },
    signInCodeKey: 'development-sign-in-code-key',
  };
}
