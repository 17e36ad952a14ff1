import { DEMO_PROJECT_ID } from '../../dev/emulatorEnvironment';
import { createTestBackend } from './backend';

/** In-process access to the data of the emulated functions, which every app under test shares. */
export const sharedBackend = createTestBackend(DEMO_PROJECT_ID);

afterAll(() => sharedBackend.close());
