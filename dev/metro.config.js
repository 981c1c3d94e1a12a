const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = releaseConfig.resolver.blockList;
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
