module.exports = require('@ripieno/mobile/babel.config');
