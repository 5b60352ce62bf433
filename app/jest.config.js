const path = require('node:path');
const preset = require('@react-native/jest-preset/jest-preset');

const babel = [
  'babel-jest',
  { configFile: path.join(__dirname, 'babel.config.js') },
];

/** The same tests run once as each platform. */
const projectFor = platform => ({
  ...preset,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: [
    `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test`,
  ],
  haste: { ...preset.haste, defaultPlatform: platform },
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '[\\\\/]server[\\\\/](src|test)[\\\\/].+\\.ts$': '@swc/jest',
    // Metro turns its import() calls into require(). React Native's Babel preset leaves them.
    'RootNavigator\\.tsx$': [
      '@swc/jest',
      { jsc: { transform: { react: { runtime: 'automatic' } } } },
    ],
    '\\.(js|ts|tsx)$': babel,
    '\\.png$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  // React Native's libraries, and a few others, ship code that Node cannot run as it is.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@reduxjs|react-redux|immer|uuid)',
  ],
});

module.exports = { projects: ['android', 'ios'].map(projectFor) };
