const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so that a launch pays only for the screen that it opens.
// In browsers Babel's `lazyImports` transforms the imports instead, because it also defers re-exported modules.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
});

module.exports = config;
