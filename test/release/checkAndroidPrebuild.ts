import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/runner/expoCli';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/runner/paths';
import { runCommand } from '../../dev/runner/runCommand';

/** Prebuild edits `package.json` and replaces `android/`, so it runs in a copy of its inputs. */
const PROJECT_DIRECTORY = path.join(CACHE_DIRECTORY, 'android-prebuild');
const INPUT_PATHS = ['app.config.ts', 'assets', 'package.json'];
/** Five years of logs take about 15 MB, and AsyncStorage's default limit is 6 MB. */
const MIN_STORAGE_SIZE_MB = 100;

function runPrebuild(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(PROJECT_DIRECTORY, inputPath), {
      recursive: true,
    });
  }
  // The Firebase plugin copies this file without reading it.
  const googleServicesPath = path.join(PROJECT_DIRECTORY, 'google-services.json');
  writeFileSync(googleServicesPath, '{}');
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'prebuild', '--platform', 'android', '--no-install'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_NO_GIT_STATUS: '1',
        GOOGLE_SERVICES_JSON: googleServicesPath,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkStorageSize(): void {
  const properties = readFileSync(
    path.join(PROJECT_DIRECTORY, 'android/gradle.properties'),
    'utf8',
  );
  const sizeMb = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1] ?? 0);
  if (sizeMb < MIN_STORAGE_SIZE_MB) {
    throw new Error(
      `AsyncStorage_db_size_in_MB must be at least ${MIN_STORAGE_SIZE_MB}, received ${sizeMb}`,
    );
  }
  console.log(`android: AsyncStorage holds up to ${sizeMb} MB`);
}

runCommand(async () => {
  runPrebuild();
  checkStorageSize();
});
