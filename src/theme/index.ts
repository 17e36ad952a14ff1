export { type ColorName, type Tone, TONES } from './colors';
export * from './metrics';
export { createStyles, useTheme } from './theme';
export * from './typography';
