const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: ['web'],
};
