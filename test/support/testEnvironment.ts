import { getEmulatorEnvironment } from '../../dev/emulatorEnvironment';
import { LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../dev/ports';

export const testEnvironment = getEmulatorEnvironment(LOOPBACK_HOST, TEST_PORT_OFFSET);
