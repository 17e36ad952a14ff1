import type { FakeServices } from '../../dev/services/createFakeServices';
import { TestDevice } from './TestDevice';

interface RenderAppOptions {
  /** The account that is signed in. Without it the app opens signed out. */
  user?: { email: string };
  services?: Partial<FakeServices>;
}

/** Starts the whole app on a new device, against the emulators. */
export async function renderApp({ user, services }: RenderAppOptions = {}): Promise<TestDevice> {
  const device = new TestDevice(services);
  await device.launch(user?.email);
  return device;
}
