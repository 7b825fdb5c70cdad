const { availableParallelism } = require('node:os');

// Jest must compile these packages. The first list needs Expo's Babel preset, as the app does.
const BABEL_PACKAGE_PREFIXES = ['@?expo', '@react-native', 'react-native(/|-safe-area-context)'];
const ESBUILD_PACKAGE_PREFIXES = [
  '@react-navigation',
  'country-',
  'react-native-(chart-kit|qrcode-svg|reanimated|toast-message|worklets)',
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
  transform: {
    [`/node_modules/(${ESBUILD_PACKAGE_PREFIXES.join('|')}).*\\.[jt]sx?$`]:
      './tests/support/esbuildTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...BABEL_PACKAGE_PREFIXES, ...ESBUILD_PACKAGE_PREFIXES].join('|')})`,
    '/@react-native/babel-preset/',
  ],
  // Jest has no XMLHttpRequest, so axios uses its Node transport to reach the stand-in server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};
