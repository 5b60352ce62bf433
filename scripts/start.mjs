import { build } from './artifacts.mjs';
import { install } from './install.mjs';
import { announce } from './run.mjs';

install();
build();

announce('Starting the demo');
// The server runs in this process, so that a signal sent to npm reaches it.
process.argv.splice(2, 0, 'serve', '--local', '--demo');
await import('../dist/server/cli.mjs');
