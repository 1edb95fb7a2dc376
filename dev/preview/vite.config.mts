import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

const CACHE_DIRECTORY = fileURLToPath(new URL('../../.cache', import.meta.url));
const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

// The libraries ship their browser implementations in `.web` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const workletsPlugin = createWorkletsPlugin(`${CACHE_DIRECTORY}/worklets`);

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    cacheDir: `${CACHE_DIRECTORY}/vite`,
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: `${CACHE_DIRECTORY}/preview`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
    server: {
      strictPort: true,
      // A phone has no same-origin rule, so the API sends no CORS headers.
      proxy: { '/api/': { target: API_URL, ws: true, rewrite: path => path.slice('/api'.length) } },
    },
  };
});
