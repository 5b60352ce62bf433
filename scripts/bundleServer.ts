import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

buildSync({
  entryPoints: {
    cli: 'server/src/cli/main.ts',
    recorderWorker: 'server/src/recorderWorker.ts',
  },
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys(dependencies),
  define: {
    __dirname: 'import.meta.dirname',
    __filename: 'import.meta.filename',
  },
});
