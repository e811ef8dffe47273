import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './apps/console/test/support/build-console.ts',
  reporter: 'list',
  // A worker often waits, so three of them keep two cores busy.
  workers: 3,
  expect: { timeout: 30_000 },
  use: {
    // Without a GPU, pixels, animation and blur take most of a test's time.
    deviceScaleFactor: 0.5,
    contextOptions: { reducedMotion: 'reduce', contrast: 'more' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {
      name: 'preview',
      testDir: 'test/e2e',
      // Each worker would start its own Metro.
      workers: 1,
      timeout: 180_000,
      use: { viewport: { width: 960, height: 900 } },
    },
    {
      name: 'console',
      testDir: 'apps/console/test',
      fullyParallel: true,
      timeout: 90_000,
      use: { viewport: { width: 1024, height: 768 } },
    },
  ],
});
