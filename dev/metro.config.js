const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.resolverMainFields = productionConfig.resolver.resolverMainFields;
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
