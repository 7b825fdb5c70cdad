import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/browser';

export default defineConfig({
  globalSetup: './support/buildWebApp.ts',
  outputDir: '../.cache/playwright',
  reporter: 'list',
  workers: Math.min(3, availableParallelism()),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  use: { launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    { name: 'corpus', testDir: './corpus' },
  ],
});
