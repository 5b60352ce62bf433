import { build } from './artifacts.mjs';
import { install } from './install.mjs';

// As `prepare`, this runs at the end of an install, and must not start another.
if (process.env.npm_lifecycle_event !== 'prepare') {
  install();
}
build();
