import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'colorAccent';

/** Android's date dialog and text selection use the theme's accent, which is teal by default. */
export const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  const { assignColorValue } = AndroidConfig.Colors;
  config = withAndroidColors(config, (colorsConfig) => ({
    ...colorsConfig,
    modResults: assignColorValue(colorsConfig.modResults, { name: RESOURCE_NAME, value: light }),
  }));
  config = withAndroidColorsNight(config, (colorsConfig) => ({
    ...colorsConfig,
    modResults: assignColorValue(colorsConfig.modResults, { name: RESOURCE_NAME, value: dark }),
  }));
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: RESOURCE_NAME,
      value: `@color/${RESOURCE_NAME}`,
    }),
  }));
};
