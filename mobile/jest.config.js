const { availableParallelism } = require('node:os');

// Packages that are published as ES modules or Flow, which Jest must compile.
const COMPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@react-native',
  '@react-navigation',
  'country-',
  'react-native/',
  'react-native-(chart-kit|qrcode-svg|reanimated|safe-area-context|toast-message|worklets)',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./tests/support/nativeModules.ts'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  // Vitest runs at the same time, and with a cold cache each worker compiles the whole app.
  maxWorkers: availableParallelism() > 2 ? 2 : 1,
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED_PACKAGE_PREFIXES.join('|')})`,
    '/@react-native/babel-preset/',
  ],
  // Jest has no XMLHttpRequest, so axios uses its Node transport to reach the stand-in server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};
