const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

/** @typedef {import('expo/config-plugins').Mod<AndroidConfig.Resources.ResourceXML>} ResourceMod */

/**
 * @param {string} value
 * @returns {ResourceMod}
 */
function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

/**
 * Colours the date and time dialogs, the text cursor and the selection handles. The plugin of
 * datetimepicker derives its styles from light themes, so its dialogs ignore dark mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
const withAndroidAccentColor = (config, { light, dark }) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

module.exports = withAndroidAccentColor;
