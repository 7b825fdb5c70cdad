import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend}/tests/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    isolate: false,
    setupFiles: 'backend/tests/resetModules.ts',
    // More workers would exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});
