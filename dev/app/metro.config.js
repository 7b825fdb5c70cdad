const config = require('@ripieno/mobile/metro.config');

// Only tests and benchmarks export the dev entry, and compression slows their build.
config.transformer.minifierConfig.compress = false;

module.exports = config;
