import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Settings } from './settings';
import { blaming, SetupError } from './SetupError';

/** The certificate and key that the settings name, or undefined for plain HTTP. */
export async function readTls({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return undefined;
  }
  const [cert, certificate] = await blaming(
    'TLS_CERT_FILE must name a PEM certificate',
    () => readPem(TLS_CERT_FILE, pem => new X509Certificate(pem)),
  );
  const [key, privateKey] = await blaming(
    'TLS_KEY_FILE must name a PEM key with no passphrase',
    () => readPem(TLS_KEY_FILE, createPrivateKey),
  );
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new SetupError('TLS_KEY_FILE is not the key of TLS_CERT_FILE');
  }
  return { cert, key };
}

function readPem<Parsed>(file: string, parse: (pem: string) => Parsed) {
  const pem = readFileSync(file, 'utf8');
  return [pem, parse(pem)] as const;
}
