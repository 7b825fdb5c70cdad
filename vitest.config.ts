import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend}/tests/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});
