import { deepStrictEqual, match, ok, strictEqual } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/runner/expoCli';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/runner/paths';
import { runCommand } from '../../dev/runner/runCommand';
import { dependencies } from '../../package.json';
import { legal } from '../../src/locales/en/legal';

/** Prebuild edits `package.json` and replaces the native projects, so it runs in a copy. */
const PROJECT_DIRECTORY = path.join(CACHE_DIRECTORY, 'prebuild');
const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'src/locales/en',
  'src/theme/colors.ts',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
/** Five years of logs take about 15 MB, and AsyncStorage's default limit is 6 MB. */
const MIN_STORAGE_SIZE_MB = 100;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_STEPS',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function runPrebuild(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(PROJECT_DIRECTORY, inputPath), {
      recursive: true,
    });
  }
  // The Firebase plugin copies these files and needs no value from them.
  const jsonPath = path.join(PROJECT_DIRECTORY, 'google-services.json');
  const plistPath = path.join(PROJECT_DIRECTORY, 'GoogleService-Info.plist');
  writeFileSync(jsonPath, '{}');
  writeFileSync(plistPath, '<plist version="1.0"><dict/></plist>');
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_NO_GIT_STATUS: '1',
      GOOGLE_SERVICES_JSON: jsonPath,
      GOOGLE_SERVICES_PLIST: plistPath,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readOutput(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, value = '']) => value))].sort();
}

function checkStorageSize(): void {
  const properties = readOutput('android/gradle.properties');
  const sizeMb = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1] ?? 0);
  ok(
    sizeMb >= MIN_STORAGE_SIZE_MB,
    `AsyncStorage_db_size_in_MB must be at least ${MIN_STORAGE_SIZE_MB}, received ${sizeMb}`,
  );
  console.log(`android: AsyncStorage holds up to ${sizeMb} MB`);
}

/** Includes the manifests of npm packages, which Gradle merges, but not those of Maven packages. */
function checkAndroidPermissions(): void {
  const appManifest = readOutput(`android/app/${MANIFEST_PATH}`);
  const libraryManifests = Object.keys(dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android', MANIFEST_PATH))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const blockedPermissions = findMatches(
    appManifest,
    /"android\.permission\.([^"]+)"[^>]*tools:node="remove"/g,
  );
  const permissions = findMatches(
    [appManifest, ...libraryManifests].join(''),
    /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"/g,
  ).filter((permission) => !blockedPermissions.includes(permission));
  deepStrictEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  console.log(`android: ${permissions.join(', ')}`);
}

function checkIosPermissions(): void {
  const usageKeys = findMatches(
    readOutput('ios/Sorrel/Info.plist'),
    /<key>(\w+UsageDescription)</g,
  );
  deepStrictEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  match(readOutput('ios/Sorrel/PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypeHealth/);
  console.log(`ios: ${usageKeys.join(', ')}`);
}

function checkBackupExclusions(): void {
  match(readOutput(`android/app/${MANIFEST_PATH}`), /android:allowBackup="false"/);
  match(readOutput('ios/Sorrel/AppDelegate.swift'), /isExcludedFromBackup = true/);
}

function checkAccentColor(): void {
  const resourceDirectory = 'android/app/src/main/res';
  match(readOutput(`${resourceDirectory}/values/styles.xml`), /@color\/colorAccent/);
  match(readOutput(`${resourceDirectory}/values/colors.xml`), /name="colorAccent"/);
  match(readOutput(`${resourceDirectory}/values-night/colors.xml`), /name="colorAccent"/);
}

async function checkHealthConnectPolicy(): Promise<void> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const { activity: activities = [], 'activity-alias': aliases = [] } = getMainApplicationOrThrow(
    await readAndroidManifestAsync(path.join(PROJECT_DIRECTORY, 'android/app', MANIFEST_PATH)),
  );
  const hasAction = (action: string) => (element: object) =>
    JSON.stringify(element).includes(action);
  deepStrictEqual(
    [
      ...activities
        .filter(hasAction('ACTION_SHOW_PERMISSIONS_RATIONALE'))
        .map(({ $ }) => $['android:name']),
      ...aliases
        .filter(hasAction('HEALTH_PERMISSIONS'))
        .map(({ $ }) => $?.['android:targetActivity']),
    ],
    ['.PrivacyPolicyActivity', '.PrivacyPolicyActivity'],
  );

  const namespace =
    /namespace ['"](.+)['"]/.exec(readOutput('android/app/build.gradle'))?.[1] ?? '';
  const sourcePath = `android/app/src/main/java/${namespace.replaceAll('.', '/')}/PrivacyPolicyActivity.kt`;
  strictEqual(readOutput(sourcePath).split('\n')[0], `package ${namespace}`);

  const policyHtml = readOutput('android/app/src/main/assets/privacy-policy.html');
  ok(policyHtml.includes(legal.privacy.summary), 'privacy-policy.html lacks legal.privacy.summary');
  console.log('android: Health Connect opens the privacy policy');
}

runCommand(async () => {
  runPrebuild();
  checkStorageSize();
  checkAndroidPermissions();
  checkIosPermissions();
  checkBackupExclusions();
  checkAccentColor();
  await checkHealthConnectPolicy();
});
