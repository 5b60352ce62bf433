import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce, fail, npm, ROOT, succeeds } from './run.mjs';

const readPackages = file =>
  existsSync(join(ROOT, file))
    ? JSON.parse(readFileSync(join(ROOT, file), 'utf8')).packages
    : {};

function matchesLockfile() {
  const installed = readPackages('node_modules/.package-lock.json');
  return Object.entries(readPackages('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules') ||
      (path in installed ? installed[path].version === version : optional),
  );
}

// The addon is compiled for one major version of Node.
const sqliteLoads = () =>
  succeeds(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], {
    stdio: 'ignore',
  });

/** Installs the packages, unless those in the lockfile are already there. */
export function install() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    fail(`Node 20.19 or later is needed. This is ${process.version}.`);
  }
  if (matchesLockfile() && sqliteLoads()) {
    return;
  }
  announce(
    'Installing packages and building (a few minutes if SQLite has to be compiled)',
  );
  if (!npm(['ci', '--include=dev', '--no-audit', '--no-fund'])) {
    fail(
      'Installing failed. Where no prebuilt SQLite can be downloaded, compiling it takes Python, make and a C++ compiler.',
    );
  }
}
