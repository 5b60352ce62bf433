import { type Check, inApp, missingFrom } from './project';
import { parseXml } from './xml';

type Attributes = Record<
  `${'android' | 'tools'}:${string}`,
  string | undefined
>;
type Element = Attributes & {
  [
    Child in
      | 'application'
      | 'meta-data'
      | 'property'
      | 'receiver'
      | 'service'
      | 'uses-permission'
  ]?: Element[];
};

export const MANIFEST = inApp('android/app/src/main/AndroidManifest.xml');

const USED = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];
/** Libraries merge these in, and Google Play asks for a reason for each. */
const REMOVED = [
  'ACTIVITY_RECOGNITION',
  'FOREGROUND_SERVICE_LOCATION',
  'SCHEDULE_EXACT_ALARM',
];

const APPLICATION = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  // React Native's Gradle plugin makes this false in release builds.
  'android:usesCleartextTraffic': '${usesCleartextTraffic}',
};
const KEYS = {
  'com.transistorsoft.locationmanager.license': '${geolocationLicense}',
  'com.google.android.geo.API_KEY': '${googleMapsApiKey}',
};

const named = (elements: Element[] | undefined, name: string) =>
  elements?.find(element => element['android:name'] === name);

function* checkPermissions(declared: Element[]) {
  const names = (node?: string) =>
    declared
      .filter(element => element['tools:node'] === node)
      .map(element =>
        `${element['android:name']}`.replace('android.permission.', ''),
      );

  yield* missingFrom(names(), USED, 'The manifest');
  yield* missingFrom(names('remove'), REMOVED, 'The list of removals');
  for (const name of names().filter(each => !USED.includes(each))) {
    yield `The manifest asks for ${name}, which the app does not use`;
  }
}

export const checkAndroidManifest: Check = function* () {
  const [manifest] = parseXml<{ manifest: Element[] }>(MANIFEST).manifest;
  const application = manifest?.application?.[0];
  yield* checkPermissions(manifest?.['uses-permission'] ?? []);

  for (const [name, value] of Object.entries(APPLICATION)) {
    if (application?.[name as keyof Attributes] !== value) {
      yield `${name} must be ${value}`;
    }
  }
  for (const [name, value] of Object.entries(KEYS)) {
    if (named(application?.['meta-data'], name)?.['android:value'] !== value) {
      yield `${name} must come from the build's settings, as ${value}`;
    }
  }

  const service = named(application?.service, '.AlertService');
  if (
    service?.['android:foregroundServiceType'] !== 'specialUse' ||
    !named(service.property, 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE')
  ) {
    yield 'AlertService must be a specialUse service that states its purpose';
  }
  if (!named(application?.receiver, '.AlertServiceRestarter')) {
    yield 'Nothing starts AlertService after a reboot';
  }
};
