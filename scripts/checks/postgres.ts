import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { onPath } from './onPath';

// Debian keeps the server's programs off PATH.
const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
  const initdb = [
    ...onPath(['initdb']),
    ...versions.map(version => join(DEBIAN, version, 'bin/initdb')),
  ].find(existsSync);
  return initdb && dirname(initdb);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const idOfNobody = (kind: '-u' | '-g') =>
  Number(execFileSync('id', [kind, 'nobody']));

/** Starts a throwaway cluster on loopback. */
export async function startPostgres(programs: string, { fsync = false } = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'geofence-postgres-'));
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') }
      : undefined;
  if (user) {
    chownSync(cwd, user.uid, user.gid);
  }
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], {
      cwd,
      ...user,
    });
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${cwd} -N 300 -c fsync=${fsync}`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '-Upostgres', '-Atrust', '-EUTF8', '--no-locale', '-N');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      rmSync(cwd, { recursive: true });
    },
  };
}
