import { fileURLToPath } from 'node:url';

// `src/` and the bundles in `dist/` are siblings, so these hold in both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url)
);
export const CONSOLE_DIRECTORY = fileURLToPath(
  new URL('../../console/dist', import.meta.url)
);
