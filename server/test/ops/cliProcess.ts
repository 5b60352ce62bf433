import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

export type Env = Record<string, string | undefined>;

const FROM_SOURCE = [
  '--import',
  pathToFileURL(require.resolve('tsx')).href,
  join(__dirname, '../../src/cli/main.ts'),
];

const cleanUps: (() => unknown)[] = [];
export const afterTest = (cleanUp: () => unknown) => cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) {
    await cleanUp();
  }
});

export function tempDir() {
  const dir = mkdtempSync(join(tmpdir(), 'geofence-ops-'));
  afterTest(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** Resolves with the first truthy result. The bound only keeps a failed test from spinning on. */
export async function until<Result>(probe: () => Result | Promise<Result>) {
  for (let tries = 0; tries < 2500; tries++) {
    const result = await probe();
    if (result) {
      return result;
    }
    await sleep(20);
  }
  throw new Error(`Never true: ${probe}`);
}

/** The real command line, run in `cwd` with no settings but those given. */
export function commandLine(cwd: string, settings: Env, program = FROM_SOURCE) {
  function launch(args: string[], env: Env) {
    const child: ChildProcess = spawn(process.execPath, [...program, ...args], {
      cwd,
      env: { PORT: '0', MAP_TILE_URL: '', ...settings, ...env },
    });
    let output = '';
    child.stdout?.on('data', chunk => (output += chunk));
    child.stderr?.on('data', chunk => (output += chunk));
    const ended = once(child, 'close').then(([status]) => ({ status, output }));
    const stop = (signal: NodeJS.Signals) => {
      child.kill(signal);
      return ended;
    };
    afterTest(() => stop('SIGKILL'));
    return { child, ended, stop, output: () => output };
  }

  return {
    cwd,
    run: (args: string[], env: Env = {}) => launch(args, env).ended,
    async serve(flags: string[] = [], env: Env = {}) {
      const server = launch(['serve', ...flags], env);
      const [, url] = await until(() => {
        if (server.child.exitCode !== null) {
          throw new Error(`The server did not start: ${server.output()}`);
        }
        return /listening at (http[^"]+)/.exec(server.output());
      });
      return { ...server, url };
    },
  };
}
