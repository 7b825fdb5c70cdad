const { getDefaultConfig } = require('expo/metro-config');

// Not `__dirname`, because the dev entry shares this file.
const config = getDefaultConfig(process.cwd());

// A module is evaluated on first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
