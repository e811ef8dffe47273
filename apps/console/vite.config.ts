import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  worker: { format: 'es' },
  build: {
    // The Content-Security-Policy admits no font or data as a `data:` URL.
    assetsInlineLimit: 0,
    // MapLibre alone has 1,000 kB, and the main screen needs all of it.
    chunkSizeWarningLimit: 2500,
  },
});
