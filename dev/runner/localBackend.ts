import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { getBundleOptions } from '../../functions/bundleOptions';
import { getCatalogEnvironment } from '../catalogEnvironment';
import { getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from '../ports';
import {
  DEV_FUNCTIONS_DIRECTORY,
  type EmulatorOptions,
  hasActiveEmulatorLog,
  startFirebaseEmulators,
  waitForEmulators,
} from './firebaseEmulators';
import { type ReceivedMail, startMailServer } from './mailServer';
import { ROOT_DIRECTORY } from './paths';
import { assertPortsAvailable, isPortAvailable } from './prerequisites';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface LocalBackend {
  stop(): Promise<void>;
}

interface LocalBackendOptions extends EmulatorOptions {
  onMail?: (mail: ReceivedMail) => void;
}

function buildCatalog(portOffset: number): void {
  execFileSync('npm', ['run', '--silent', 'catalog'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...getCatalogEnvironment(portOffset) },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

/**
 * Builds the catalog and the dev functions, then starts the emulators and the mail server.
 * The functions are rebuilt when their source changes. A stop signal ends the process cleanly.
 */
export async function startLocalBackend(options: LocalBackendOptions): Promise<LocalBackend> {
  const ports = getPorts(options.portOffset);
  const { metro: _metroPort, ...backendPorts } = ports;
  await assertPortsAvailable(LOOPBACK_HOST, backendPorts);

  buildCatalog(options.portOffset);
  const functionsBuild = await createBuildContext(
    getBundleOptions(path.join(DEV_FUNCTIONS_DIRECTORY, 'index.ts'), DEV_FUNCTIONS_DIRECTORY),
  );
  await functionsBuild.rebuild();
  await functionsBuild.watch();
  const stopMailServer = await startMailServer(ports, options.onMail);
  const emulatorsStart = startFirebaseEmulators(options);

  async function stopBackend(): Promise<void> {
    stopMailServer();
    const stopEmulators = await emulatorsStart;
    await stopEmulators();
    await functionsBuild.dispose();
  }
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void stopBackend().finally(() => process.exit(130)));
  }

  await emulatorsStart;
  return { stop: stopBackend };
}

/**
 * Starts the backend on the test ports, unless this checkout's `npm run emulators` serves it there.
 * Another checkout's backend runs other code, so it is reported as a busy port.
 */
export async function ensureTestBackend(): Promise<LocalBackend> {
  const isListening = !(await isPortAvailable(LOOPBACK_HOST, getPorts(TEST_PORT_OFFSET).inbox));
  if (isListening && hasActiveEmulatorLog(TEST_PORT_OFFSET)) {
    await waitForEmulators(TEST_PORT_OFFSET);
    return { stop: () => Promise.resolve() };
  }
  return startLocalBackend({ portOffset: TEST_PORT_OFFSET, host: LOOPBACK_HOST });
}
