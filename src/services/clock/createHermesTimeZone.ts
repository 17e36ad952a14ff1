import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { TimeZone } from './TimeZone';

/**
 * Hermes caches the time zone for the life of its runtime, and React Native never resets that
 * cache (https://github.com/facebook/hermes/issues/1751). A reload creates a new runtime.
 */
export function createHermesTimeZone(): TimeZone {
  const initialTimeZone = getCalendars()[0].timeZone;
  return {
    isStale: () => getCalendars()[0].timeZone !== initialTimeZone,
    refresh: () => reloadAppAsync('The time zone changed'),
  };
}
