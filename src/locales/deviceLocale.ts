import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, regionCode, measurementSystem }] = getLocales();

/** Decides decimal and group separators, for display and for parsing. */
export const numberLocale = languageTag;

/** Month and weekday names follow the app's language; their order follows the device's region. */
export const dateLocale = regionCode ? `en-${regionCode}` : 'en';

export const usesUsUnits = measurementSystem === 'us';

/** `undefined` when the platform does not report the setting. */
export const uses24HourClock = getCalendars()[0].uses24hourClock ?? undefined;
