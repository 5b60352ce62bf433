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
