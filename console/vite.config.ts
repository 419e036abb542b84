import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: { reportCompressedSize: false },
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '^/(admin|auth|media|v1)': 'http://127.0.0.1:3000' },
  },
});
