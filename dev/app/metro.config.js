module.exports = require('@ripieno/mobile/metro.config');
