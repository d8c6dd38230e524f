const {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  experiments,
} = require('../app.config');

// The native settings are left out: this entry runs in a browser or in an app that is already built.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: [...platforms, 'web'],
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
};
