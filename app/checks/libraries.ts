import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { KOTLIN_DIR } from './androidProject';
import {
  captures,
  type Check,
  inApp,
  inPackages,
  missingFrom,
  missingPaths,
  reactNative,
  read,
  run,
} from './project';

interface PackageFile {
  dependencies: Record<string, string>;
  codegenConfig?: {
    name: string;
    includesGeneratedCode?: boolean;
    android?: { javaPackageName: string };
  };
}

interface Linked {
  platforms: { android?: { sourceDir: string }; ios?: { podspecPath: string } };
}

const packageIn = (dir: string): PackageFile =>
  JSON.parse(read(path.join(dir, 'package.json')));

/** Native code of an indirect dependency is never linked, so only the app's own list counts. */
const nativeLibraries = () =>
  Object.keys(packageIn(inApp()).dependencies).filter(
    name => name !== 'react-native' && existsSync(inPackages(name, 'android')),
  );

export const checkAutolinking: Check = function* () {
  const linked: Record<string, Linked | undefined> = JSON.parse(
    reactNative(['config']),
  ).dependencies;

  for (const name of nativeLibraries()) {
    const { android, ios } = linked[name]?.platforms ?? {};
    if (android && ios) {
      yield* missingPaths(inApp(), [android.sourceDir, ios.podspecPath], name);
    } else {
      yield `${name} is not linked on both platforms`;
    }
  }
};

/** A bundled library with native code that autolinking cannot see would crash at run time. */
export function* unlinkedAmong(sources: string[]) {
  const bundled = sources.flatMap(source =>
    captures(source, /.*node_modules\/((?:@[^/]+\/)?[^/]+)/g),
  );
  yield* missingFrom(
    ['react-native', ...nativeLibraries()],
    bundled.filter(name => existsSync(inPackages(name, 'android'))),
    'app/package.json',
  );
}

export const checkCodegen: Check = function* (scratchDir) {
  const script = inPackages(
    'react-native/scripts/generate-codegen-artifacts.js',
  );
  run(process.execPath, [script, '-p', inApp(), '-t', 'all', '-o', scratchDir]);
  const generated = readdirSync(scratchDir, {
    recursive: true,
    encoding: 'utf8',
  });

  const specs = [inApp(), ...nativeLibraries().map(name => inPackages(name))]
    .map(dir => packageIn(dir).codegenConfig)
    .flatMap(config =>
      config && !config.includesGeneratedCode ? config.name : [],
    );
  for (const platform of ['android', 'ios']) {
    // A library gets a folder for its views, a source file for its modules, or both.
    const names = generated
      .filter(file => file.split(path.sep).includes(platform))
      .map(file => path.basename(file, '-generated.cpp'));
    yield* missingFrom(names, specs, `The code generated for ${platform}`);
  }

  const ownSpec = generated.find(file =>
    file.endsWith('NativePhoneSupportSpec.java'),
  );
  const javaPackage =
    packageIn(inApp()).codegenConfig?.android?.javaPackageName;
  const ownModule = read(path.join(KOTLIN_DIR, 'PhoneSupportModule.kt'));
  if (
    !ownSpec ||
    !ownModule.includes(`import ${javaPackage}.NativePhoneSupportSpec`)
  ) {
    yield 'codegenConfig in app/package.json does not generate the spec that PhoneSupportModule.kt imports';
    return;
  }
  yield* missingFrom(
    captures(ownModule, /override fun (\w+)/g),
    captures(read(path.join(scratchDir, ownSpec)), /abstract \w+ (\w+)\(/g),
    'PhoneSupportModule.kt',
  );
};
