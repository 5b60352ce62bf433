const SERVER = '**/server/**';
const SIMULATOR = '**/simulator/**';
const APP = '**/app/src/**';
const SCREENS = '**/screens/**';
const DOMAINS = [
  'affiliations',
  'alerts',
  'auth',
  'events',
  'geofences',
  'places',
  'users',
];
const SERVER_SHELL = ['cli', 'demo', 'hosting'];

const within = folders => folders.map(folder => `**/${folder}/*`);

/** Keeps the source in `files` from importing any of `banned`. Later entries replace earlier ones. */
const boundary = (files, banned) => ({
  files,
  excludedFiles: ['*.test.ts', '**/test/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: banned }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', '.cache', 'app/android', 'app/ios', 'e2e/results'],
  overrides: [
    {
      files: ['*.js', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        // `void` marks a result or a promise that is dropped on purpose.
        'no-void': 'off',
      },
    },
    boundary(['contract/**/*.ts'], [SERVER, '**/app/**']),
    boundary(['server/src/**/*.ts'], [APP]),
    boundary(
      [`server/src/{${DOMAINS}}/**/*.ts`],
      [APP, ...within(SERVER_SHELL)],
    ),
    boundary(
      ['server/src/core/**/*.ts'],
      [APP, ...within([...DOMAINS, ...SERVER_SHELL])],
    ),
    boundary(['app/src/**/*.{ts,tsx}', 'app/index.js'], [SERVER, SIMULATOR]),
    boundary(
      ['app/src/{api,components,device,hooks,store,theme}/**/*.{ts,tsx}'],
      [SERVER, SIMULATOR, SCREENS],
    ),
    boundary(['app/src/simulator/**/*.{ts,tsx}'], [SERVER]),
    boundary(
      ['app/src/{monitoring,runtime,push}/**/*.ts'],
      [
        SERVER,
        SIMULATOR,
        'react',
        'react-*',
        '@react-*/*',
        '@notifee/*',
        '**/device/clock',
        '**/device/phone/**',
        '**/device/browser/**',
        '**/components/**',
        SCREENS,
      ],
    ),
    {
      // Built-ins that Hermes lacks.
      files: ['app/src/**', 'app/index.js', 'contract/src/**'],
      excludedFiles: [
        '*.test.ts',
        '*.web.*',
        'app/src/device/browser/**',
        'app/src/simulator/**',
      ],
      rules: {
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'crypto',
          'FinalizationRegistry',
          'Iterator',
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...[
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({ object: 'Intl', property })),
        ],
      },
    },
  ],
};
