const { expo } = require('../app.json');

// Expo Go and the browser preview use none of the native build settings.
const { name, slug, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, 'web'],
};
