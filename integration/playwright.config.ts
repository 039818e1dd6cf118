import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results/integration',
  workers: 1,
});
