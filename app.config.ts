// Expo compiles only this file; tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withAccentColor } from './plugins/withAccentColor';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withHealthConnectPolicy } from './plugins/withHealthConnectPolicy';
import { withoutDocumentsBackup } from './plugins/withoutDocumentsBackup';
import { legal } from './src/locales/en/legal';
import { darkColors, lightColors } from './src/theme/colors';

const APPLICATION_ID = process.env.SORREL_APPLICATION_ID || 'app.sorrel.mobile';
const CAMERA_PERMISSION = 'Sorrel uses the camera to photograph your meals and scan food barcodes.';

/** The data of docs/privacy.md, in Apple's categories. None is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'Health',
  'Fitness',
  'SensitiveInfo',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
];

/** Xcode does not read the manifests of statically linked pods, so their reasons are repeated. */
const REQUIRED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

let config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  scheme: 'sorrel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST || './GoogleService-Info.plist',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColors.primary,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || './google-services.json',
    // Android's automatic backup would copy the diary and the session to a cloud drive.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The system's photo picker and share sheet need no access to storage.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
  },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: 'Sorrel reads your daily step count to show your progress.',
        // App Store validation requires this key from every app that links HealthKit.
        NSHealthUpdateUsageDescription: 'Sorrel does not write to Apple Health.',
        background: false,
      },
    ],
    '@react-native-community/datetimepicker',
    // Firebase's Swift packages cannot be linked into static frameworks; its CocoaPods can.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26 },
        ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Sorrel opens only the meal, recipe and profile photos that you choose.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: lightColors.primary,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: darkColors.background },
      },
    ],
    'expo-web-browser',
  ],
};

config = withAccentColor(config, { light: lightColors.primary, dark: darkColors.primary });
config = withAsyncStorageSize(config);
config = withHealthConnectPolicy(config, legal.privacy);
config = withoutDocumentsBackup(config);

export default config;
