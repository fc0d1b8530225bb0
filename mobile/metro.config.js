const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2', 'wasm', 'bcmap', 'pfb');
config.transformer.babelTransformerPath = require.resolve('./metro.transformer');
// In a browser a module runs when it is first used, so Home doesn't wait for those that only other screens need.
// The exception is core-js, whose modules must run in order.
const coreJs = path.dirname(require.resolve('core-js/package.json'));
const blockList = Object.fromEntries(
  readdirSync(coreJs, { recursive: true }).map((file) => [path.join(coreJs, file), true]),
);
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' && { blockList } },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
