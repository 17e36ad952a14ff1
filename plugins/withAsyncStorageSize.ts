import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const ASYNC_STORAGE_SIZE_MB = 1024;

/** Android's default limit of 6 MB is reached after a few years of logs. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
