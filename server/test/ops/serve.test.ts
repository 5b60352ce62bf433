import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { apiClient } from '../apiClient';
import { startTestServer } from '../startTestServer';
import { commandLine, tempDir } from './cliProcess';
import { emptySite, signIn } from './site';
import { startSmsReceiver } from './smsReceiver';

const PHONE = '+12025550147';
const refusal = (text: string) => ({
  status: 1,
  output: expect.stringContaining(text),
});
const gateway = async () => ({
  SMS_WEBHOOK_URL: (await startSmsReceiver()).url,
});

test('the first operator signs in by webhook, and the log keeps no secret', async () => {
  const sms = await startSmsReceiver();
  const site = await emptySite();
  await site.run(['operator', 'add', '+1 (202) 555-0147', 'Operator', 'A']);
  const server = await site.serve([], {
    SMS_WEBHOOK_URL: sms.url,
    LOG_LEVEL: 'debug',
  });
  await expect(signIn(server.url, PHONE)).rejects.toThrow('code_refused');
  await apiClient(server.url).post('/auth/code', { phone: PHONE });
  const session = await signIn(server.url, PHONE, sms.lastCode());
  expect(session.user).toMatchObject({
    role: 'operator',
    displayName: 'Operator A',
  });
  await session.send('GET', `/users?q=${encodeURIComponent(PHONE)}`);
  await session.send('GET', `/nowhere/${PHONE}`);

  const { output } = await server.stop('SIGTERM');
  const lines = output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(lines.map(line => line.req?.url)).toContain('/users');
  for (const secret of [
    PHONE.slice(2),
    session.accessToken,
    session.refreshToken,
  ]) {
    expect(output).not.toContain(secret);
  }
  expect(output).not.toMatch(new RegExp(`\\b${sms.lastCode()}\\b`));
});

test('HTTPS is served from the certificate files', async () => {
  const site = await emptySite();
  const making =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', making.split(' '), { cwd: site.cwd, stdio: 'pipe' });
  const env = {
    ...(await gateway()),
    TLS_CERT_FILE: 'cert.pem',
    TLS_KEY_FILE: 'key.pem',
  };
  const { url } = await site.serve([], env);
  const ca = readFileSync(join(site.cwd, 'cert.pem'));
  const [response] = await once(
    get(`${url}/health`, { ca, agent: false }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toMatch('max-age');
  expect(
    await site.run(['serve'], { ...env, TLS_KEY_FILE: 'cert.pem' }),
  ).toEqual(refusal('TLS_KEY_FILE'));
});

test("a trusted proxy's requests pass only if they came over HTTPS", async () => {
  const site = await emptySite();
  const { url } = await site.serve([], {
    ...(await gateway()),
    TRUST_PROXY: '127.0.0.1',
  });
  const statusOver = async (protocol: string) => {
    const headers = {
      'x-forwarded-for': '203.0.113.7',
      'x-forwarded-proto': protocol,
    };
    return (await apiClient(url).send('GET', '/config', undefined, headers))
      .status;
  };
  expect([await statusOver('https'), await statusOver('http')]).toEqual([
    200, 503,
  ]);
});

test('.env is read with a BOM, CRLF, quotes and spaces, and names its fault', async () => {
  const site = await emptySite();
  const save = (text: string, encoding?) =>
    writeFileSync(join(site.cwd, '.env'), text, encoding);
  save('\uFEFFLOG_LEVEL = "loud" \r\nexport HOST=\'127.0.0.1\' # here\r\n');
  expect(await site.run(['serve', '--local'])).toEqual({
    status: 1,
    output: 'LOG_LEVEL must be one of: debug, info, warn, error\n',
  });
  save('\uFEFFPORT=1', 'utf16le');
  expect(await site.run(['serve', '--local'])).toEqual(refusal('UTF-8'));
  save('#PORT=1#2\nDATA_DIR="a#b"\nHOST= # none\nSMS_WEBHOOK_SECRET=ab#cd\n');
  expect(await site.run(['serve', '--local'])).toEqual(
    refusal('SMS_WEBHOOK_SECRET holds a #'),
  );
});

test('demo data is never served as real data', async () => {
  const site = await emptySite();
  await (await site.serve(['--local', '--demo'])).stop('SIGTERM');
  expect(await site.run(['serve'], await gateway())).toEqual(
    refusal('holds demo data'),
  );
});

test("the demo does not add to an organisation's data", async () => {
  const site = await emptySite();
  const real = await startTestServer(site.location);
  await real.createAffiliation();
  await real.stop();
  expect(await site.run(['serve', '--local', '--demo'])).toEqual(
    refusal('holds real data'),
  );
});

test('the built package serves the demo, the browser build, places and OpenAPI', async () => {
  const built = commandLine(tempDir(), {}, [
    join(__dirname, '../../../dist/server/cli.mjs'),
  ]);
  expect((await built.run(['--version'])).output).toBe(`${version}\n`);
  const { url } = await built.serve(['--local', '--demo']);

  const page = await fetch(url);
  expect([page.status, page.url]).toEqual([200, `${url}/app/`]);
  expect(page.headers.get('content-security-policy')).not.toMatch('unsafe');
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(await page.text());
  const asset = await fetch(url + script);
  await asset.arrayBuffer();
  expect(asset.headers.get('content-encoding')).toMatch(/br|gzip/);
  expect(asset.headers.get('cache-control')).toMatch('immutable');

  const admin = await signIn(url, '+12025550101');
  expect((await admin.get('/geocode?q=par')).items[0].label).toMatch(/^Paris/);
  const { paths } = await admin.get('/openapi.json');
  expect(JSON.stringify(paths['/events'].post.requestBody)).toMatch(
    'occurredAt',
  );
});
