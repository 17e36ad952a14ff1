import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = process.env.SORREL_APPLICATION_ID || 'app.sorrel.mobile';
const ASYNC_STORAGE_SIZE_MB = 1024;
const BRAND_COLOR = '#3C6346';
const CAMERA_PERMISSION = 'Sorrel uses the camera to photograph meals and scan barcodes.';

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
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
        photosPermission: 'Sorrel opens the meal and recipe photos that you choose.',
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

export default withAsyncStorageSize(config);
