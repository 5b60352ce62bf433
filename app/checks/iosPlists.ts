import { readdirSync } from 'node:fs';
import plist from '@expo/plist';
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

const inTarget = (file: string) => inApp('ios', appName, file);
const readPlist = (file: string) => plist.parse(readXml(inTarget(file)));

/** Each handler in the Podfile names the usage texts that iOS will ask for. */
function* checkPermissionHandlers(info: Record<string, unknown>) {
  const [list = ''] = captures(
    read(inApp('ios/Podfile')),
    /^setup_permissions\((.*?)\)/gms,
  );
  const handlers = captures(list, /'(\w+)'/g);
  const used = ['LocationAlways', 'LocationWhenInUse', 'Notifications'];
  yield* missingFrom(handlers, used, 'The Podfile');
  for (const handler of handlers.filter(each => !used.includes(each))) {
    yield `The Podfile includes ${handler}, which the app does not use`;
  }

  const keys = used.flatMap(handler =>
    captures(
      read(
        inPackages(
          'react-native-permissions/ios',
          handler,
          `RNPermissionHandler${handler}.mm`,
        ),
      ),
      /@"(NS\w+UsageDescription)"/g,
    ),
  );
  yield* missingFrom(
    Object.keys(info).filter(key => info[key]),
    // The geolocation library links Core Motion, so the App Store wants its text too.
    [...keys, 'NSMotionUsageDescription'],
    'Info.plist',
  );
}

function* checkAssets({ UIColorName = '', UIImageName = '' }) {
  for (const set of [
    'AppIcon.appiconset',
    `${UIColorName}.colorset`,
    `${UIImageName}.imageset`,
  ]) {
    const dir = inTarget(`Images.xcassets/${set}`);
    const { images = [] } = JSON.parse(read(`${dir}/Contents.json`));
    yield* missingPaths(
      dir,
      images.map((image: { filename?: string }) => `${image.filename}`),
      set,
    );
  }
}

function* checkPrivacyManifest() {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  const declared = captures(
    JSON.stringify(privacy),
    /"NSPrivacy(?:AccessedAPICategory|CollectedDataType)(\w+)"/g,
  );
  yield* missingFrom(
    declared,
    [
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
      'PhoneNumber',
      'PreciseLocation',
    ],
    'The privacy manifest',
  );
  if (privacy.NSPrivacyTracking !== false) {
    yield 'The privacy manifest must say that the app does not track';
  }
}

export const checkIosPlists: Check = function* () {
  const info = readPlist('Info.plist');

  yield* checkPermissionHandlers(info);
  yield* checkAssets(info.UILaunchScreen ?? {});
  yield* checkPrivacyManifest();
  yield* missingFrom(
    info.UIBackgroundModes ?? [],
    ['fetch', 'location'],
    'UIBackgroundModes',
  );
  yield* missingFrom(
    info.BGTaskSchedulerPermittedIdentifiers ?? [],
    ['com.transistorsoft.fetch'],
    'BGTaskSchedulerPermittedIdentifiers',
  );
  yield* missingFrom(
    info.UIAppFonts ?? [],
    readdirSync(
      inPackages('@react-native-vector-icons/material-design-icons/fonts'),
    ),
    'UIAppFonts',
  );

  if (info.TSLocationManagerLicense !== '$(GEOLOCATION_LICENSE_IOS)') {
    yield "TSLocationManagerLicense must come from the build's settings";
  }
  if (info.NSAppTransportSecurity?.NSAllowsArbitraryLoads !== false) {
    yield 'NSAllowsArbitraryLoads must be false';
  }
  if (
    !JSON.stringify(info.UIApplicationSceneManifest ?? '').includes(
      '.SceneDelegate',
    )
  ) {
    yield 'UIApplicationSceneManifest must name SceneDelegate';
  }
};
