import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { announce, fail, npm, ROOT } from './run.mjs';

const STAMPS = join(ROOT, '.cache/build');
const SHARED_SOURCES = ['package-lock.json', 'contract/src'];

const ARTIFACTS = [
  {
    name: 'server',
    output: 'dist/server/cli.mjs',
    sources: ['package.json', 'server/src', 'scripts/bundleServer.ts'],
    command: ['tsx', 'scripts/bundleServer.ts'],
  },
  {
    name: 'place index',
    output: 'dist/places.db',
    sources: ['server/src/places'],
    command: ['tsx', 'server/src/places/buildIndex.ts'],
  },
  {
    name: 'browser app',
    output: 'dist/web/index.html',
    sources: ['app/src', 'app/web', 'app/vite.config.mts'],
    command: ['vite', 'build', '-c', 'app/vite.config.mts', '-l', 'warn'],
  },
];

const filesUnder = path =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap(name => filesUnder(join(path, name)))
    : [path];

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(path => filesUnder(join(ROOT, path)))) {
    if (!/\.test\.tsx?$/.test(file)) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Builds each part of dist/ that is missing, or whose sources have changed. */
export function build() {
  mkdirSync(STAMPS, { recursive: true });
  for (const { name, output, sources, command } of ARTIFACTS) {
    const stamp = join(STAMPS, name);
    const current = fingerprint([...SHARED_SOURCES, ...sources]);
    if (
      [stamp, join(ROOT, output)].every(existsSync) &&
      readFileSync(stamp, 'utf8') === current
    ) {
      continue;
    }
    announce(`Building the ${name}`);
    rmSync(stamp, { force: true });
    // Anything but production would bundle React's development build.
    const env = { ...process.env, NODE_ENV: 'production' };
    if (!npm(['exec', '--no', '--', ...command], { env })) {
      fail(`Building the ${name} failed.`);
    }
    writeFileSync(stamp, current);
  }
}
