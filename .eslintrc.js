module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', '.cache', 'app/android', 'app/ios', 'e2e/results'],
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        // `void` marks a promise that is left running on purpose.
        'no-void': ['error', { allowAsStatement: true }],
      },
    },
  ],
};
