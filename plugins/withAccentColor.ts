import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

/**
 * Android draws its pickers, caret and text selection in the theme's accent
 * color, which defaults to teal. This sets it to `primaryColor`, and to
 * `darkColor` in dark mode.
 */
const withAccentColor: ConfigPlugin<{ darkColor: string }> = (
  config,
  { darkColor }
) => {
  const styledConfig = withAndroidStyles(config, stylesConfig => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(
      stylesConfig.modResults,
      {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: 'colorAccent',
        value: '@color/colorPrimary',
      }
    );
    return stylesConfig;
  });
  return withAndroidColorsNight(styledConfig, colorsConfig => {
    colorsConfig.modResults = AndroidConfig.Colors.assignColorValue(
      colorsConfig.modResults,
      { name: 'colorPrimary', value: darkColor }
    );
    return colorsConfig;
  });
};

export default withAccentColor;
