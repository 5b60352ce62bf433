const path = require('node:path');

module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.SERVER_URL ?? '');
  if (api.env('production') && !/^https:\/\/[^\s/]\S*$/i.test(serverUrl)) {
    throw new Error(
      'A release build needs SERVER_URL to be an https:// address. Set it in app/.env or the environment.',
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    overrides: [
      {
        test: file => file?.endsWith('buildSettings.ts') ?? false,
        plugins: [
          [
            'module:react-native-dotenv',
            {
              path: path.join(__dirname, '.env'),
              // Signing passwords share the file and must never reach a bundle.
              allowlist: ['SERVER_URL'],
              quiet: true,
            },
          ],
        ],
      },
    ],
  };
};
