import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const commands = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  const path = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium not found on PATH: commands=${commands.join(', ')}. Install it or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    viewport: { width: 1440, height: 900 },
    screenshot: 'only-on-failure',
  },
});
