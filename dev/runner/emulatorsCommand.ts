import { LOOPBACK_HOST, TEST_PORT_OFFSET } from '../ports';
import { getEmulatorLogPath } from './firebaseEmulators';
import { startLocalBackend } from './localBackend';
import { runCommand } from './runCommand';

runCommand(async () => {
  await startLocalBackend({ portOffset: TEST_PORT_OFFSET, host: LOOPBACK_HOST });
  console.log(`The test emulators are ready. Log: ${getEmulatorLogPath(TEST_PORT_OFFSET)}`);
});
