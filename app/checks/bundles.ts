import { statSync } from 'node:fs';
import path from 'node:path';
import { unlinkedAmong } from './libraries';
import { inPackages, reactNative, read, run } from './project';

const SERVER_URL = 'https://server.example';
const MAX_BYTECODE_MB = 4;

const NOT_FOR_PHONES =
  /\/app\/(web|test|src\/simulator|src\/device\/browser)\/|\/server\/src\/|\/node_modules\/(leaflet|react-dom|react-native-web)\//;
const FORBIDDEN_TEXT = {
  "local mode's fixed code": /\b123456\b/,
  "the demo's routes": /["'`]\/demo\b/,
  "the debug server's address": /127\.0\.0\.1:8080/,
};

const HERMES_BINARIES: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function* compile(platform: string, bundle: string) {
  const machine = `${process.platform}-${process.arch}`;
  const binary = HERMES_BINARIES[machine];
  if (!binary) {
    console.log(
      `Not compiled to bytecode: Hermes has no compiler for ${machine}.`,
    );
    return;
  }
  const bytecode = `${bundle}.hbc`;
  // As in a release build: Gradle's defaults, and SOURCEMAP_FILE in ios/.xcode.env.
  const flags = ['-O', '-output-source-map'];
  run(inPackages('hermes-compiler/hermesc', binary), [
    '-emit-binary',
    '-w',
    ...flags,
    '-out',
    bytecode,
    bundle,
  ]);

  const sizeMb = statSync(bytecode).size / 1e6;
  console.log(`       ${platform}: ${sizeMb.toFixed(2)} MB of bytecode`);
  if (sizeMb >= MAX_BYTECODE_MB) {
    yield `The bytecode must stay under ${MAX_BYTECODE_MB} MB`;
  }
}

export function* checkBundle(platform: 'android' | 'ios', scratchDir: string) {
  const bundle = path.join(scratchDir, 'index.bundle');
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': scratchDir,
  };
  reactNative(
    [
      'bundle',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { SERVER_URL },
  );

  const sources = (JSON.parse(read(`${bundle}.map`)).sources as string[]).map(
    source => source.replaceAll('\\', '/'),
  );
  for (const source of sources.filter(each => NOT_FOR_PHONES.test(each))) {
    yield `The bundle holds ${source}`;
  }
  yield* unlinkedAmong(sources);

  const code = read(bundle);
  for (const [what, pattern] of Object.entries(FORBIDDEN_TEXT)) {
    if (pattern.test(code)) {
      yield `The bundle holds ${what}`;
    }
  }
  if (!code.includes(SERVER_URL)) {
    yield 'SERVER_URL did not reach the bundle';
  }

  yield* compile(platform, bundle);
}
