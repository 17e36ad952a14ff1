import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { getCatalogOutputDirectory } from '../../functions/catalog/directories';
import { sendClassReminders } from '../../functions/src/classes/sendClassReminders';
import type { ServerContext } from '../../functions/src/context';
import { createServerContext } from '../../functions/src/createServerContext';
import { runScheduledJobs } from '../../functions/src/jobs';
import { DEMO_PROJECT_ID, getEmulatorEnvironment } from '../emulatorEnvironment';
import { createFakeServerServices } from '../functions/services/createFakeServerServices';
import { DEV_PORT_OFFSET, getPorts, LOOPBACK_HOST } from '../ports';
import { seedDemoData } from '../seed';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../seed/testLogins';
import { setAdminEnvironment } from './adminEnvironment';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { getEmulatorLogPath } from './firebaseEmulators';
import { startLocalBackend } from './localBackend';
import type { ReceivedMail } from './mailServer';
import { DEV_DIRECTORY } from './paths';
import { assertPortsAvailable } from './prerequisites';
import { runCommand } from './runCommand';

const JOB_INTERVAL_MS = 60_000;
const METRO_PORT = getPorts(DEV_PORT_OFFSET).metro;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((networkInterface) => networkInterface?.family === 'IPv4' && !networkInterface.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection, and none was found.');
  return lanInterface.address;
}

function printMail({ recipient, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${recipient}: ${subject}\n${text}`);
}

function printInstructions(lanAddress: string | undefined): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(24)}${description}`,
  );
  console.log(`
Sorrel's backend is running, and Metro is starting.

  Browser      http://localhost:${METRO_PORT}  (use a phone-sized window)
  Phone        ${lanAddress ? `exp://${lanAddress}:${METRO_PORT}` : 'restart with: npm run dev -- --lan'}
  Backend log  ${getEmulatorLogPath(DEV_PORT_OFFSET)}

Test logins, all with the password ${TEST_LOGIN_PASSWORD}
${logins.join('\n')}

E-mailed codes are printed here. Ctrl-C stops everything and keeps the data.
`);
}

/** The emulator never triggers scheduled functions. */
function scheduleJobs(context: ServerContext): void {
  const runJobs = (): void =>
    void Promise.all([runScheduledJobs(context), sendClassReminders(context)]).catch(console.error);
  runJobs();
  setInterval(runJobs, JOB_INTERVAL_MS);
}

/** Resolves with Metro's exit code. In a terminal, Metro reads Ctrl-C itself and exits. */
async function runMetro(lanAddress: string | undefined): Promise<number> {
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--go', hostFlag, '--port', String(METRO_PORT)],
    {
      cwd: DEV_DIRECTORY,
      stdio: 'inherit',
      env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    },
  );
  process.once('exit', () => metro.kill());
  const [exitCode] = (await once(metro, 'exit')) as [number | null];
  return exitCode ?? 0;
}

runCommand(async () => {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  await assertPortsAvailable(LOOPBACK_HOST, { metro: METRO_PORT });

  console.log('Building the catalog and starting the emulators...');
  const backend = await startLocalBackend({
    portOffset: DEV_PORT_OFFSET,
    host: lanAddress ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: path.join(DEV_DIRECTORY, '.data'),
    onMail: printMail,
  });

  setAdminEnvironment(DEV_PORT_OFFSET);
  const app = initializeApp({ projectId: DEMO_PROJECT_ID });
  const context = createServerContext(app, createFakeServerServices(getCatalogOutputDirectory()));
  const { functionsUrl } = getEmulatorEnvironment(lanAddress ?? LOOPBACK_HOST, DEV_PORT_OFFSET);
  await seedDemoData(context, functionsUrl);
  scheduleJobs(context);

  printInstructions(lanAddress);
  const exitCode = await runMetro(lanAddress);
  console.log('Saving the data and stopping the emulators...');
  await backend.stop();
  process.exit(exitCode);
});
