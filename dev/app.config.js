const { expo } = require('../app.json');

// Native projects are generated from the repository root, so the config plugins do not apply here.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { ...expo.web, favicon: `../${expo.web.favicon}` },
};
