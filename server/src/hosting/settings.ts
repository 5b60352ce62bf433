import { isIP } from 'node:net';
import { object, string, ValidationError, type InferType } from 'yup';
import type { Environment } from './environment';
import { isLoopback } from '../core/loopback';
import { SetupError } from './SetupError';

const OPEN_STREET_MAP = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

/** A blank setting is an unset one. Messages never repeat the value, which may be a secret. */
const setting = (must = '', isValid = (_value: string) => true) =>
  string()
    .transform((value: string) => value.trim() || undefined)
    .test(
      'valid',
      ({ path }) => `${path} must ${must}`,
      value => !value || isValid(value),
    );

function isEncryptedUrl(text: string) {
  const url = URL.parse(text);
  return (
    url !== null &&
    !url.username &&
    !url.password &&
    (url.protocol === 'https:' ||
      (url.protocol === 'http:' && isLoopback(url.hostname)))
  );
}

const isTileUrl = (text: string) =>
  /^https?:\/\/(\{s}\.)?[\w.-]+(:\d+)?\//.test(text) &&
  [/\{z}/, /\{x}/, /\{-?y}/].every(part => part.test(text));

function isNetwork(text: string) {
  const [, address = '', bits = '1'] = /^(.+?)(?:\/(\d+))?$/.exec(text) ?? [];
  const maxBits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return Number(bits) >= 1 && Number(bits) <= maxBits;
}

const settingsSchema = object({
  HOST: setting(
    'be an address or host name with no port, such as 127.0.0.1',
    host => isIP(host) > 0 || /^[\w.-]+$/.test(host),
  ).default('127.0.0.1'),
  PORT: setting(
    'be a number from 0 to 65535',
    port => /^\d+$/.test(port) && Number(port) <= 65535,
  ).default('8080'),
  DATA_DIR: setting(
    'be a path written out in full, without ~',
    path => !path.startsWith('~'),
  ),
  DATABASE_URL: setting('start with postgres:// or postgresql://', url =>
    /^postgres(ql)?:\/\//.test(url),
  ),
  SMS_WEBHOOK_URL: setting(
    'be an https:// address (or http:// on loopback) with no user or password in it',
    isEncryptedUrl,
  ),
  SMS_WEBHOOK_SECRET: setting('be printable ASCII with no spaces', secret =>
    /^[!-~]+$/.test(secret),
  ),
  TLS_CERT_FILE: setting(),
  TLS_KEY_FILE: setting(),
  TRUST_PROXY: setting(
    "list the proxy's addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24, with commas between",
    list => list.split(/\s*,\s*/).every(isNetwork),
  ),
  MAP_TILE_URL: setting(
    `be empty, or a template such as ${OPEN_STREET_MAP}`,
    isTileUrl,
  )
    .transform(value => value ?? '')
    .default(OPEN_STREET_MAP),
  LOG_LEVEL: setting(`be one of: ${LOG_LEVELS.join(', ')}`, level =>
    LOG_LEVELS.includes(level),
  )
    .lowercase()
    .default('info'),
});

export type Settings = InferType<typeof settingsSchema>;

export function parseSettings(environment: Environment): Settings {
  try {
    return settingsSchema.validateSync(environment, {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    throw error instanceof ValidationError
      ? new SetupError(error.errors.join('\n'))
      : error;
  }
}
