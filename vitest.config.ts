import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const INTEGRATION_TIMEOUT_MS = 60_000;

export default defineConfig({
  // Mirrors `paths` in apps/mobile/tsconfig.json for tests that span apps.
  resolve: {
    alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) },
  },
  test: {
    // Test files share a worker's modules, so none may mock a module.
    isolate: false,
    // Server tests mostly wait for I/O, so this exceeds a small core count.
    // Many more workers would exhaust PostgreSQL's default of 100 connections.
    maxWorkers: 4,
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
