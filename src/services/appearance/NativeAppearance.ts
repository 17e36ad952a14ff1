import type { Appearance } from 'react-native';

/** Sets the colour scheme of the views that the system draws, such as date dialogs and menus. */
export type NativeAppearance = Pick<typeof Appearance, 'setColorScheme'>;
