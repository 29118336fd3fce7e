import { defineConfig } from 'vite';

// The `.web` extensions select the web builds that React Native libraries ship.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig({
  clearScreen: false,
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'import.meta.env.API_URL': JSON.stringify(
      `http://127.0.0.1:${process.env.PORT || 3000}`,
    ),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
});
