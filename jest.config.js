const onNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '@swc/jest' },
};

module.exports = {
  // With a cold cache, a screen test first compiles all of React Native.
  testTimeout: 300_000,
  projects: [
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/server/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'core',
      testMatch: ['<rootDir>/{contract,app/src,trials}/**/*.test.ts'],
    },
    ...require('./app/jest.config').projects,
  ],
};
