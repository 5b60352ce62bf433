import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MANIFEST } from './androidManifest';
import {
  appName,
  captures,
  type Check,
  inApp,
  missingFrom,
  missingPaths,
  read,
} from './project';
import { readXml } from './xml';

export const KOTLIN_DIR = inApp(
  'android/app/src/main/java/com/geofenceentryalert',
);
const RESOURCE_DIR = inApp('android/app/src/main/res');

const filesIn = (dir: string) =>
  readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.(kt|ts|xml)$/.test(file))
    .map(file => path.join(dir, file));

function* checkGradle() {
  const settings = read(inApp('android/settings.gradle'));
  const build = read(inApp('android/app/build.gradle'));

  yield* missingPaths(
    inApp('android'),
    captures(settings, /"([./]+package[\w-]*\.json)"/g),
    'settings.gradle',
  );
  yield* missingPaths(
    inApp('android'),
    captures(settings, /includeBuild\("(.+?)"\)/g),
    'includeBuild',
  );
  yield* missingPaths(
    inApp(),
    captures(settings, /"node", "(.+?)"/g),
    'Autolinking',
  );
  yield* missingPaths(
    inApp('android/app'),
    captures(build, /[ (]file\("(.+?)"\)/g),
    'build.gradle',
  );
  // Their defaults look in app/node_modules.
  yield* missingFrom(
    captures(build, /^\s*(\w+) = file\(/gm),
    ['reactNativeDir', 'codegenDir', 'cliFile', 'hermesCommand'],
    'build.gradle',
  );
  yield* missingFrom(
    [
      'usesCleartextTraffic',
      ...captures(build, /manifestPlaceholders\["(\w+)"\]/g),
    ],
    captures(read(MANIFEST), /\$\{(\w+)\}/g),
    'build.gradle',
  );
  yield* missingFrom(
    captures(read(inApp('.env.example')), /^(\w+)=/gm),
    captures(build, /"([A-Z]+(?:_[A-Z]+)+)"(?=\)|,\n)/g),
    '.env.example',
  );
}

function* checkResources(kotlin: string, adapters: string) {
  const files = filesIn(RESOURCE_DIR);
  const defined = files.flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? [...read(file).matchAll(/<(color|string|style) name="(\w+)"/g)].map(
          ([, kind, name]) => `${kind}/${name}`,
        )
      : `${type}/${path.parse(file).name}`;
  });
  const xml = [MANIFEST, ...files].map(readXml).join('\n');
  const used = [
    // AppCompat supplies those named abc_.
    ...captures(xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...captures(kotlin, /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ...captures(adapters, /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];
  yield* missingFrom(defined, used, 'res/');
}

export const checkAndroidProject: Check = function* () {
  const kotlin = filesIn(KOTLIN_DIR).map(read).join('\n');
  const adapters = filesIn(inApp('src/device/phone')).map(read).join('\n');

  yield* checkGradle();
  yield* checkResources(kotlin, adapters);
  yield* missingFrom(
    captures(kotlin, /^class (\w+)/gm),
    captures(read(MANIFEST), /android:name="\.(\w+)"/g),
    'The Kotlin source',
  );
  yield* missingFrom(
    captures(kotlin, /getMainComponentName\(\): String = "(\w+)"/g),
    [appName],
    'MainActivity',
  );
  yield* missingFrom(
    captures(adapters, /registerHeadlessTask\('(\w+)'/g),
    captures(kotlin, /TASK = "(\w+)"/g),
    'The list of headless tasks',
  );
  if (!kotlin.includes('RNScreensFragmentFactory()')) {
    yield 'MainActivity must set the fragment factory of react-native-screens';
  }
};
