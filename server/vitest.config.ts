import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: './test/support/global-setup.ts',
    // Importing the server takes longer than most files' tests, so each worker imports it once.
    isolate: false,
    // Each worker holds up to 10 of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
