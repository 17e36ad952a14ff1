import type { ExpoConfig } from 'expo/config';

/** The dev entry loads no custom native module, so it needs none of the production plugins. */
const config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  scheme: 'sorrel',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
