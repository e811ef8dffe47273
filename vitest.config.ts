import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const INTEGRATION_TIMEOUT_MS = 60_000;

export default defineConfig({
  // Mirrors `paths` in apps/mobile/tsconfig.json for tests that span apps.
  resolve: {
    alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) },
  },
  test: {
    testTimeout: INTEGRATION_TIMEOUT_MS,
    hookTimeout: INTEGRATION_TIMEOUT_MS,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'test/integration/*.test.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'console', include: ['apps/console/src/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'reference', include: ['test/reference/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'release', include: ['test/release/*.test.ts'] },
      },
    ],
  },
});
