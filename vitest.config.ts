import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'core', include: ['core/tests/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'backend',
          include: ['backend/tests/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          setupFiles: ['backend/tests/setup.ts'],
        },
      },
    ],
    isolate: false,
    setupFiles: ['test/support/propertySeed.ts'],
    // More workers would exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});
