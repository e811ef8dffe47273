import { defineConfig } from '@playwright/test';

import rootConfig from '../../playwright.config';

/** These tests need no Metro: the production server serves the built console. */
export default defineConfig({
  ...rootConfig,
  testDir: 'test',
  outputDir: '../../test-results/console',
  globalSetup: './test/support/build-console.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  use: {
    ...rootConfig.use,
    viewport: { width: 1024, height: 768 },
    // Without a GPU, animation and blur take most of a test's time.
    contextOptions: { reducedMotion: 'reduce', contrast: 'more' },
  },
});
