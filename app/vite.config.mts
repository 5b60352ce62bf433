import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { iconSubset } from './web/build/iconSubset.mjs';
import { precompress } from './web/build/precompress.mjs';

const fromApp = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const sourceTypes = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...sourceTypes.map(type => `.web${type}`), ...sourceTypes];

export default defineConfig(({ mode }) => ({
  root: fromApp('web'),
  base: '/app/',
  plugins: [react(), iconSubset(fromApp('src')), precompress()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  build: {
    outDir: fromApp('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    // Some React Native libraries ship JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { bundlerTimings: false },
    },
  },
}));
