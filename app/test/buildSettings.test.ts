import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';

/** Compiles the settings as Metro would, and runs them. */
function serverUrlOfBuild(envName: string, SERVER_URL: string) {
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    SERVER_URL,
  });
  try {
    const { code } = transformFileSync(
      require.resolve('../src/device/phone/buildSettings'),
      {
        configFile: path.join(__dirname, '../babel.config.js'),
        envName,
      },
    );
    const settings = {};
    runInNewContext(code, {
      exports: settings,
      require: (name: string) => (name.startsWith('.') ? null : require(name)),
      __DEV__: envName === 'development',
    });
    return settings.serverUrl;
  } finally {
    environment.restore();
  }
}

test.each([
  'https://sites.example',
  'https://sites.example/',
  'https://sites.example/app/',
])('a release built for %s talks to that server', address => {
  expect(serverUrlOfBuild('production', address)).toBe('https://sites.example');
});

test.each(['', 'http://sites.example', 'sites.example', 'https://'])(
  'a release is not built for "%s"',
  address => {
    expect(() => serverUrlOfBuild('production', address)).toThrow(
      'SERVER_URL to be an https:// address',
    );
  },
);

test('a debug build may use plain HTTP', () => {
  expect(serverUrlOfBuild('development', 'http://10.0.2.2:8080')).toBe(
    'http://10.0.2.2:8080',
  );
});
