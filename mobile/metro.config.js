const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2', 'wasm', 'bcmap', 'pfb');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
