const { expo } = require('../app.json');

// Native projects are built from the root, so this configuration needs no plugins.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  plugins: [],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  web: { favicon: '../assets/favicon.png' },
  extra: { serverPort: process.env.SERVER_PORT ?? '4000' },
};
