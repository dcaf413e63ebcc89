const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// A module is evaluated when first used, so Home does not wait for the other screens' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Icon.tsx is typed by the whole map of icons, and ships with the part that scripts/fonts.mjs kept.
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith('/glyphmaps/Ionicons.json')
    ? { type: 'sourceFile', filePath: require.resolve('./public/fonts/Ionicons.json') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
