import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/runner/expoCli';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/runner/paths';
import { runCommand } from '../../dev/runner/runCommand';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native-export');
const FORBIDDEN_SOURCE_PATTERN = /^\/(bench|dev|functions|test)\//;

function exportBundles(): void {
  // Metro caches inlined environment variables in TMPDIR, where a real release must not find these.
  const metroCacheDirectory = path.join(CACHE_DIRECTORY, 'native-export-metro');
  mkdirSync(metroCacheDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, TMPDIR: metroCacheDirectory },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`${bundleDirectory} contains no source map`);
  const mapPath = path.join(bundleDirectory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

  // Proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes('/src/App.tsx')) throw new Error(`${mapPath} does not list /src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB, none from dev/`);
}

runCommand(async () => {
  exportBundles();
  PLATFORMS.forEach(checkBundle);
});
