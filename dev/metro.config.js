const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// MapLibre loads its worker by URL, so the preview serves it from public/.
for (const name of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
  cpSync(
    require.resolve(`maplibre-gl/dist/${name}`),
    path.join(__dirname, 'public/maplibre', name)
  );
}

const config = getDefaultConfig(__dirname);
// The browser build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
