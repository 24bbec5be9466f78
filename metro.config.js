const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without 'module', victory-native bundles both the CommonJS and the ES build of its dependencies.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
