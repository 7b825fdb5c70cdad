const createAppConfig = require('@ripieno/mobile/app.config');

module.exports = () =>
  createAppConfig({
    assetDirectory: '../../mobile/assets',
    name: 'Ripieno Dev',
    appId: process.env.APP_ID ?? 'org.ripieno.dev',
    // `npm run dev` supplies the server's address when it starts the bundler.
    releasePlugins: [],
  });
