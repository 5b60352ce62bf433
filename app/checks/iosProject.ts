import { readdirSync } from 'node:fs';
import { project, type ProjectObject } from 'xcode';
import {
  appName,
  captures,
  type Check,
  inApp,
  inPackages,
  missingFrom,
  missingPaths,
  read,
} from './project';
import { readXml } from './xml';

const PROJECT_DIR = inApp(`ios/${appName}.xcodeproj`);
const PROJECT_FILE = `${PROJECT_DIR}/project.pbxproj`;
const SCHEME_FILE = `${PROJECT_DIR}/xcshareddata/xcschemes/${appName}.xcscheme`;

const LAUNCH_CALLS = [
  'recordBootTime()',
  'excludeDataFromBackups()',
  'TSBackgroundFetch.sharedInstance().didFinishLaunching()',
  `withModuleName: "${appName}"`,
];

function* checkProjectFile() {
  const { objects } = project(PROJECT_FILE).parseSync().hash.project;
  const byId = (kind: string) =>
    new Map(
      Object.entries(objects[kind] ?? {}).filter(
        (entry): entry is [string, ProjectObject] =>
          typeof entry[1] !== 'string',
      ),
    );
  const all = (kind: string) => [...byId(kind).values()];

  const ids = captures(
    read(PROJECT_FILE) + readXml(SCHEME_FILE),
    /\b([\dA-F]{24})\b/g,
  );
  yield* missingFrom(
    Object.values(objects).flatMap(Object.keys),
    ids,
    'The project',
  );

  const paths = [
    ...all('PBXFileReference')
      .filter(file => file.sourceTree === '"<group>"')
      .map(file => file.path),
    ...all('XCBuildConfiguration').map(
      build => build.buildSettings?.INFOPLIST_FILE,
    ),
  ].flatMap(path => path?.replaceAll('"', '') ?? []);
  yield* missingPaths(
    inApp('ios'),
    // `pod install` makes these.
    paths.filter(path => !path.startsWith('Target Support Files')),
    'The project',
  );

  const built = [
    ...all('PBXSourcesBuildPhase'),
    ...all('PBXResourcesBuildPhase'),
  ]
    .flatMap(phase => phase.files ?? [])
    .map(({ value }) => byId('PBXBuildFile').get(value)?.fileRef ?? '')
    .map(id => byId('PBXFileReference').get(id)?.path);
  yield* missingFrom(
    built,
    readdirSync(inApp('ios', appName))
      .filter(file => /\.(swift|xcassets|xcprivacy)$/.test(file))
      .map(file => `${appName}/${file}`),
    'The build',
  );
}

export const checkIosProject: Check = function* () {
  yield* checkProjectFile();

  const podfile = read(inApp('ios/Podfile'));
  yield* missingPaths(
    inPackages(),
    captures(podfile, /^require_from_node\('(.+)'\)/gm),
    'The Podfile',
  );
  yield* missingFrom(
    captures(podfile, /^target '(\w+)'/gm),
    [appName],
    'The Podfile',
  );

  const delegate = read(inApp('ios', appName, 'AppDelegate.swift'));
  yield* missingFrom(
    LAUNCH_CALLS.filter(call => delegate.includes(call)),
    LAUNCH_CALLS,
    'AppDelegate',
  );
};
