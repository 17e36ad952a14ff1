import { TEST_PORT_OFFSET } from '../../../dev/ports';
import { setAdminEnvironment } from '../../../dev/runner/adminEnvironment';

setAdminEnvironment(TEST_PORT_OFFSET);
