import { fileURLToPath } from 'node:url';
import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  build: {
    // The server's Content-Security-Policy refuses fonts in data: URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: { index: 'index.html', fonts: 'src/fonts.css' },
      output: {
        assetFileNames: ({ names }) =>
          names.includes('fonts.css') ? 'fonts.css' : 'assets/[name]-[hash][extname]',
      },
    },
  },
  server: {
    proxy: { '^/(?!console|$)': process.env.API_URL ?? 'http://127.0.0.1:8000' },
  },
});
