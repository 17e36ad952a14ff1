import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function to React Native, but its published types describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
