import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript sources, so they are bundled.
const external = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@northing/')
);

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});
