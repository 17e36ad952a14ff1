import { openCatalog } from '../../../functions/src/catalog/catalog';
import { TEST_CATALOG_DIRECTORY } from '../../catalogEnvironment';
import { FakeClock } from '../../services/FakeClock';
import { FakeMailer } from './FakeMailer';
import { FakePushSender } from './FakePushSender';

export type FakeServerServices = ReturnType<typeof createFakeServerServices>;

/** Creates the controllable stand-ins that the backend tests and the dev functions start from. */
export function createFakeServerServices() {
  return {
    catalog: openCatalog(TEST_CATALOG_DIRECTORY),
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    pushSenders: { android: new FakePushSender(), ios: new FakePushSender() },
    signInCodeKey: 'development-sign-in-code-key',
  };
}
