import sharedConfig from '../playwright.config';

// The release includes its own web app, so the dev entry is not exported.
export default {
  ...sharedConfig,
  globalSetup: undefined,
  outputDir: '../../.cache/playwright',
  projects: [{ name: 'release' }],
};
