import { checkMode } from './mode';
import { parseSettings } from './settings';

const LIVE = { local: false, demo: false };
const LOCAL = { local: true, demo: false };
const SMS = { SMS_WEBHOOK_URL: 'https://sms.example.org/send' };
const TLS = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

test('with no settings, the server stays on loopback and trusts no proxy', () => {
  expect(parseSettings({ PATH: '/bin' })).toEqual({
    HOST: '127.0.0.1',
    PORT: '8080',
    LOG_LEVEL: 'info',
    MAP_TILE_URL: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  });
});

test('a blank setting is unset, but a blank MAP_TILE_URL means no tiles', () => {
  expect(
    parseSettings({ HOST: ' ', PORT: '', DATABASE_URL: '', MAP_TILE_URL: '' }),
  ).toEqual({ ...parseSettings({}), MAP_TILE_URL: '' });
});

test('spaces and case around a value do not matter', () => {
  expect(parseSettings({ PORT: ' 90\r', LOG_LEVEL: 'WARN' })).toMatchObject({
    PORT: '90',
    LOG_LEVEL: 'warn',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['HOST', 'localhost:8080'],
  ['DATA_DIR', '~/geofence'],
  ['DATABASE_URL', 'mysql://user:hidden@localhost/db'],
  ['SMS_WEBHOOK_URL', 'sms.example.org/send'],
  ['SMS_WEBHOOK_URL', 'http://sms.example.org/send'],
  ['SMS_WEBHOOK_URL', 'https://user:hidden@sms.example.org/'],
  ['SMS_WEBHOOK_SECRET', 'two words'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '127.0.0.1/33'],
  ['MAP_TILE_URL', 'https://tiles.example.org/'],
  ['MAP_TILE_URL', 'https://a.example; script-src */{z}/{x}/{y}'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, and not repeated', (name, value) => {
  const parse = () => parseSettings({ [name]: value });
  expect(parse).toThrow(new RegExp(`^${name} must `));
  expect(parse).not.toThrow(value);
});

test('every wrong setting is named at once', () => {
  expect(() => parseSettings({ PORT: 'x', LOG_LEVEL: 'x' })).toThrow(
    /^(?=.*PORT)(?=.*LOG_LEVEL)/s,
  );
});

test.each([
  ['the demo outside local mode', SMS, { ...LIVE, demo: true }, '--local'],
  ['no way to send codes', {}, LIVE, 'SMS_WEBHOOK_URL'],
  ['local mode off loopback', { HOST: '0.0.0.0', ...TLS }, LOCAL, 'HOST'],
  ['plain HTTP off loopback', { ...SMS, HOST: '::' }, LIVE, 'plain HTTP'],
  [
    'a look-alike of loopback',
    { ...SMS, HOST: '127.0.0.1.example' },
    LIVE,
    'plain HTTP',
  ],
  ['a key with no certificate', { TLS_KEY_FILE: 'k' }, LOCAL, 'TLS_CERT_FILE'],
])('%s is refused', (_what, env, mode, message) => {
  expect(() => checkMode(parseSettings(env), mode)).toThrow(message);
});

test.each([
  ['plain HTTP on loopback', { HOST: '::1' }],
  ['TLS on any address', { HOST: '0.0.0.0', ...TLS }],
  ['a trusted proxy', { HOST: '0.0.0.0', TRUST_PROXY: '::1, 127.0.0.0/8' }],
])('%s is allowed', (_what, env) => {
  expect(() =>
    checkMode(parseSettings({ ...SMS, ...env }), LIVE),
  ).not.toThrow();
});
