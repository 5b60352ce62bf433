import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

buildSync({
  entryPoints: ['server/src/cli/main.ts'],
  outfile: 'dist/server/cli.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys(dependencies),
  define: { __dirname: 'import.meta.dirname' },
});
