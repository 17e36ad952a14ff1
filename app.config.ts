import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAppDelegate, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = process.env.SORREL_APPLICATION_ID || 'app.sorrel.mobile';
const ASYNC_STORAGE_SIZE_MB = 1024;
const BRAND_COLOR = '#3C6346';
const CAMERA_PERMISSION = 'Sorrel uses the camera to photograph your meals and scan food barcodes.';

/** Android's default limit of 6 MB is reached after a few years of logs. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

const START_REACT_NATIVE = '    let delegate = ReactNativeDelegate()';
const EXCLUDE_DOCUMENTS_FROM_BACKUP = `    var documentsURL = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(backupValues)
`;

/**
 * App Store guideline 5.1.3 forbids health data in iCloud, and Documents holds meal photos and
 * exports. expo-file-system has no API for this; AsyncStorage excludes its own directory.
 */
const withoutDocumentsBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    const { contents } = delegateConfig.modResults;
    if (!contents.includes(START_REACT_NATIVE)) {
      throw new Error(`AppDelegate.swift does not contain "${START_REACT_NATIVE.trim()}"`);
    }
    if (!contents.includes(EXCLUDE_DOCUMENTS_FROM_BACKUP)) {
      delegateConfig.modResults.contents = contents.replace(
        START_REACT_NATIVE,
        `${EXCLUDE_DOCUMENTS_FROM_BACKUP}\n${START_REACT_NATIVE}`,
      );
    }
    return delegateConfig;
  });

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

const config: ExpoConfig = {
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
      backgroundColor: BRAND_COLOR,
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
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8F4EC',
        dark: { backgroundColor: '#141814' },
      },
    ],
    'expo-web-browser',
    'react-native-health-connect',
  ],
};

export default withoutDocumentsBackup(withAsyncStorageSize(config));
