import { isLoopback } from '../core/loopback';
import type { Settings } from './settings';
import { SetupError } from './SetupError';

export interface Mode {
  local: boolean;
  demo: boolean;
}

/** Refuses settings that are each well-formed, but unsafe together or in this mode. */
export function checkMode(settings: Settings, { local, demo }: Mode) {
  const { HOST, SMS_WEBHOOK_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY } =
    settings;
  const faults = [
    demo && !local && '--demo needs --local',
    local &&
      !isLoopback(HOST) &&
      'HOST must be a loopback address with --local, where a fixed code signs anyone in',
    !local &&
      !SMS_WEBHOOK_URL &&
      'SMS_WEBHOOK_URL must be set, so that sign-in codes can be sent. To try the server without one, add --local',
    !TLS_CERT_FILE !== !TLS_KEY_FILE &&
      'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    !local &&
      !isLoopback(HOST) &&
      !TLS_CERT_FILE &&
      !TRUST_PROXY &&
      'HOST is not a loopback address, so plain HTTP is refused. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy in front serves HTTPS',
  ].filter(Boolean);
  if (faults.length > 0) {
    throw new SetupError(faults.join('\n'));
  }
}
