import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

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
export const withoutDocumentsBackup: ConfigPlugin = (config) =>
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
