import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const { RONDEL_API_URL = 'http://127.0.0.1:3000', MAIL_INBOX_URL = 'http://127.0.0.1:1080' } =
  process.env;

/** Libraries ship their browser code as `.web.*` files. The app has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    exclude: /\0rolldown/,
    presets: [
      {
        preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
        rolldown: {
          filter: { code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]/ },
        },
      },
    ],
  });
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [react(), createWorkletsPlugin()],
    define,
    resolve: {
      alias: {
        'react-native': 'react-native-web',
        '@': fileURLToPath(new URL('../../src', import.meta.url)),
      },
      extensions,
      // With Vite's default fields, moment and its locales load as two separate copies.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    // SQLite looks its WebAssembly file up by its original name.
    worker: {
      format: 'es' as const,
      rolldownOptions: { output: { assetFileNames: 'assets/[name][extname]' } },
    },
    build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
    server: {
      port: 5174,
      strictPort: true,
      proxy: {
        '/api/': { target: RONDEL_API_URL, rewrite: (path: string) => path.replace('/api', '') },
        '/inbox/': {
          target: MAIL_INBOX_URL,
          rewrite: (path: string) => path.replace('/inbox', ''),
        },
      },
    },
  };
});
