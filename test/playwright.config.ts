import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/browser';
import type { JourneyOptions } from './support/journey';

export default defineConfig<JourneyOptions>({
  globalSetup: ['./support/buildWebApp.ts', './support/templateDatabase.ts'],
  outputDir: '../.cache/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  // A journey that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  use: { launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'journeys', testDir: './journeys', use: { isServerShared: true } },
    { name: 'corpus', testDir: './corpus' },
  ],
});
