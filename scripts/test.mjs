import { build } from './artifacts.mjs';
import { install } from './install.mjs';
import { npm } from './run.mjs';

install();
build();

const passed = npm(['exec', '--no', '--', 'tsx', 'scripts/checks/main.ts']);
process.exitCode = passed ? 0 : 1;
