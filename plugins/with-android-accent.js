const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function setAccentColor(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
  return config;
}

function setAccentStyle(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Sets the theme's `colorAccent`, which tints Alert buttons and text cursors and has no app.json key. */
module.exports = function withAndroidAccent(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => setAccentColor(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => setAccentColor(modConfig, dark));
  return withAndroidStyles(config, setAccentStyle);
};
