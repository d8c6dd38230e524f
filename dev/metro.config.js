const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Expo watches only workspaces, and the app's source lies above this one.
config.watchFolders = [path.dirname(__dirname)];

// NativeWind finds its files from the working directory, so Expo runs in this folder.
module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
