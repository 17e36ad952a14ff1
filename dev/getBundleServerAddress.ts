import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the host and port that this bundle was loaded from. */
export function getBundleServerAddress(): { host: string; port: number } {
  const address = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  if (!address) throw new Error('expoConfig.hostUri is undefined; start the app with npm run dev');
  const { hostname, port } = new URL(`http://${address}`);
  return { host: hostname, port: Number(port) };
}
