import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: [
    './apps/console/test/support/build-console.ts',
    './test/e2e/start-dev-stack.ts',
  ],
  reporter: 'list',
  // The specs share the demo group, and a sign-in replaces its user's code.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 1280, height: 900 },
    // Without a GPU, map animation takes most of a test's time.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
});
