import { FakeClock } from '../../services/FakeClock';
import { FakeMailer } from './FakeMailer';

export type FakeServerServices = ReturnType<typeof createFakeServerServices>;

/** Creates the controllable stand-ins that the backend tests and the dev functions start from. */
export function createFakeServerServices() {
  return {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    signInCodeKey: 'development-sign-in-code-key',
  };
}
