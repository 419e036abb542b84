import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: '**/*.screenshots.ts',
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  expect: { timeout: 45_000 },
});
