const onNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '@swc/jest' },
};

module.exports = {
  testTimeout: 60_000,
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
