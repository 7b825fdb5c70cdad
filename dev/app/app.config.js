const createAppConfig = require('@ripieno/mobile/app.config');

module.exports = () => createAppConfig({ assetDirectory: '../../mobile/assets' });
