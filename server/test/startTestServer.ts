import type { AddressInfo } from 'node:net';
import { buildApp, type AppOptions } from '../src/app';
import { openDatabase } from '../src/core/database';
import { apiHelpers } from './apiHelpers';
import { createTestDatabase } from './testDatabase';

export type { Session } from './apiHelpers';

export interface TestServerOptions extends Partial<
  Omit<AppOptions, 'database'>
> {
  /** Where log lines go. Without it there is no log. */
  log?: { write(line: string): void };
  /** An existing database to use and keep, in place of a fresh one. */
  dataDir?: string;
  databaseUrl?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process, in local mode on a free loopback port. */
export async function startTestServer({
  log,
  dataDir,
  databaseUrl,
  ...options
}: TestServerOptions = {}) {
  const fresh = dataDir ? undefined : await createTestDatabase();
  const location = {
    dataDir: fresh?.dataDir ?? dataDir ?? '',
    databaseUrl: fresh?.databaseUrl ?? databaseUrl,
  };

  async function start(port: number) {
    const database = await openDatabase(location);
    const { local = true } = options;
    const app = await buildApp({
      local,
      demo: false,
      movableClock: local,
      mapTileUrl: '',
      ...options,
      fastify: { logger: log && { stream: log }, ...options.fastify },
      database,
    });
    await app.listen({ host: '127.0.0.1', port });
    return { app, database, isUp: true };
  }

  let running = await start(0);
  const { port } = running.app.server.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;

  /** Stops answering, and keeps the data for `restart`. */
  async function halt() {
    if (running.isUp) {
      running.isUp = false;
      await running.app.close();
      await running.database.close();
    }
  }

  return {
    url,
    ...location,
    ...apiHelpers(url, () => running.database),
    get app() {
      return running.app;
    },
    get database() {
      return running.database;
    },
    halt,
    /** On the same port and data, with any changed options. */
    async restart(changed: typeof options = {}) {
      await halt();
      Object.assign(options, changed);
      running = await start(port);
    },
    async stop() {
      await halt();
      await fresh?.remove();
    },
  };
}
