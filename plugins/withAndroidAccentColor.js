const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const ACCENT_NAME = 'colorAccent';

function setAccentColor(modConfig, value) {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: ACCENT_NAME,
    value,
  });
  return modConfig;
}

function addAccentToTheme(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: ACCENT_NAME,
    value: `@color/${ACCENT_NAME}`,
  });
  return modConfig;
}

/**
 * Tints Android's date dialog and text selection handles. The date picker's own plugin would also
 * force a light dialog in dark mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (modConfig) => setAccentColor(modConfig, light)],
    [withAndroidColorsNight, (modConfig) => setAccentColor(modConfig, dark)],
    [withAndroidStyles, addAccentToTheme],
  ]);
};
