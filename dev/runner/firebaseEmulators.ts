import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getCatalogEnvironment } from '../catalogEnvironment';
import { DEMO_PROJECT_ID } from '../emulatorEnvironment';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { CACHE_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { findExecutable } from './prerequisites';

const START_TIMEOUT_MS = 240_000;
const LOG_POLL_INTERVAL_MS = 200;

export const DEV_FUNCTIONS_DIRECTORY = path.join(DEV_DIRECTORY, 'functions');

export interface EmulatorOptions {
  portOffset: number;
  /** The interface of the emulators that the app calls: Auth and Functions. */
  host: string;
  /** Data is imported from and exported to this directory. Without it, data is discarded. */
  dataDirectory?: string;
}

function getRuntimeDirectory(portOffset: number): string {
  return path.join(CACHE_DIRECTORY, `emulators-${portOffset}`);
}

export function getEmulatorLogPath(portOffset: number): string {
  return path.join(getRuntimeDirectory(portOffset), 'output.log');
}

/** The CLI accepts ports only from its configuration file, so the file is generated. */
function createFirebaseConfig({ portOffset, host }: EmulatorOptions): object {
  const ports = getPorts(portOffset);
  const source = path.relative(getRuntimeDirectory(portOffset), DEV_FUNCTIONS_DIRECTORY);
  return {
    functions: { source },
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    emulators: {
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function readLog(portOffset: number): string {
  const logPath = getEmulatorLogPath(portOffset);
  return fs.existsSync(logPath) ? fs.readFileSync(logPath, 'utf8') : '';
}

/** Returns whether this checkout has started emulators at `portOffset` and not stopped them. */
export function hasActiveEmulatorLog(portOffset: number): boolean {
  return (
    fs.existsSync(getEmulatorLogPath(portOffset)) && !readLog(portOffset).includes('Shutting down')
  );
}

/** Resolves when the functions have loaded. Rejects early if `child`, the CLI process, exits. */
export async function waitForEmulators(portOffset: number, child?: ChildProcess): Promise<void> {
  const logPath = getEmulatorLogPath(portOffset);
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const log = readLog(portOffset);
    const isReady = log.includes('All emulators ready');
    if (isReady && log.includes('Loaded functions definitions')) return;
    if (isReady || (child && (child.exitCode ?? child.signalCode) !== null)) {
      const failure = /^.*(Error: |Failed to load function).*$/m.exec(log)?.[0] ?? '';
      throw new Error(`The Firebase emulators did not start. ${failure} See ${logPath}`);
    }
    await sleep(LOG_POLL_INTERVAL_MS);
  }
  throw new Error(`The Firebase emulators timed out after ${START_TIMEOUT_MS} ms. See ${logPath}`);
}

/** Starts the Auth, Firestore and Functions emulators. Returns a function that stops them. */
export async function startFirebaseEmulators(
  options: EmulatorOptions,
): Promise<() => Promise<void>> {
  const { portOffset, dataDirectory } = options;
  findExecutable('java', 'Install a Java runtime for the Firestore emulator.');
  const firebasePath = findExecutable('firebase', 'Run: npm install --global firebase-tools');

  const runtimeDirectory = getRuntimeDirectory(portOffset);
  fs.mkdirSync(runtimeDirectory, { recursive: true });
  const configPath = path.join(runtimeDirectory, 'firebase.json');
  fs.writeFileSync(configPath, JSON.stringify(createFirebaseConfig(options), null, 2));

  const cliArguments = ['emulators:start', '--only', 'auth,firestore,functions'];
  cliArguments.push('--project', DEMO_PROJECT_ID);
  if (dataDirectory) {
    fs.mkdirSync(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit');
  }

  // The CLI writes one locator file per project id to TMPDIR, which other instances would share.
  const temporaryDirectory = fs.mkdtempSync(path.join(tmpdir(), 'sorrel-'));
  const logFile = fs.openSync(getEmulatorLogPath(portOffset), 'w');
  const child = spawn(firebasePath, cliArguments, {
    cwd: runtimeDirectory,
    // A second SIGINT aborts the data export, so the terminal's Ctrl-C must not reach the CLI.
    detached: true,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      ...getCatalogEnvironment(portOffset),
      TMPDIR: temporaryDirectory,
      SORREL_PORT_OFFSET: String(portOffset),
      // The emulator starts one Node process per concurrent request, up to this limit.
      FUNCTIONS_EMULATOR_PARALLEL: '3',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      JAVA_TOOL_OPTIONS:
        process.env.JAVA_TOOL_OPTIONS ?? '-Xmx768m -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
  });
  fs.closeSync(logFile);

  const exited = once(child, 'exit');
  function interruptEmulators(): void {
    if (!child.killed) child.kill('SIGINT');
  }
  async function stopEmulators(): Promise<void> {
    interruptEmulators();
    await exited;
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
  process.once('exit', interruptEmulators);

  try {
    await waitForEmulators(portOffset, child);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
