const { createHash } = require('node:crypto');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// A module then runs when it is first used, so starting the app doesn't pay for every screen's libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Metro inlines the app config but leaves it out of its cache key, so a changed server address would be ignored.
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify(getConfig(__dirname).exp))
  .digest('hex');

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
