const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// exifreader needs this optional dependency only for XMP tags, which the app does not read.
config.resolver.blockList.push(/[\\/]@xmldom[\\/]xmldom[\\/]/);

module.exports = config;
