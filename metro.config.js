const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The word model ships as an asset.
config.resolver.assetExts.push('bin');

module.exports = config;
