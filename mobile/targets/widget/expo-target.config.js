const { light, dark } = require('../../src/styles/palette.json');

const colour = (name) => ({ light: light[name], dark: dark[name] });

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'ProgressWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
  // Xcode turns these names into Swift symbols, so none may be one of Color's own.
  colors: {
    cardFill: colour('card'),
    headingText: colour('heading'),
    captionText: colour('caption'),
    dueText: colour('link'),
  },
});
