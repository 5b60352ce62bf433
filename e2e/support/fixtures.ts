import { test as base, expect, type Page } from '@playwright/test';
import { hostingHook } from '../../server/src/hosting/hostingHook';
import {
  startTestServer,
  type Session,
  type TestServer,
  type TestServerOptions,
} from '../../server/test/startTestServer';
import { guard } from './guard';
import { signInAs } from './signIn';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on an empty database, with the browser build and no map tiles. */
  server: TestServer;
  /** "Admin A" of "Site A", signed in through the API. */
  admin: Session;
  /** A tab with a new simulated phone, showing Sign-in. */
  openPhone(): Promise<Page>;
  /** A tab with a new simulated phone, on which this number has signed in. */
  signIn(phone: string): Promise<Page>;
  /** The console, on a phone where `admin` has signed in. */
  app: Page;
}

export { expect };

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({
      beforeRoutes: hostingHook({
        webDir: process.env.WEB_DIR,
        mapTileUrl: '',
      }),
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },

  // Depends on the server so that tabs close before it stops.
  async context({ context, server: _server }, provide) {
    const finish = guard(context);
    await provide(context);
    await finish();
  },

  async admin({ server }, provide) {
    const { id } = await server.createAffiliation('Site A');
    await provide(await server.createAdmin(id, { displayName: 'Admin A' }));
  },

  // A context for each phone, since Chromium slows the tabs behind the one in front.
  async openPhone({ browser, server }, provide) {
    const finishers = [];
    await provide(async () => {
      const context = await browser.newContext();
      finishers.push(guard(context));
      const page = await context.newPage();
      await page.goto(`${server.url}/app/?phone=test`);
      return page;
    });
    await Promise.all(finishers.map(finish => finish()));
  },

  signIn: ({ openPhone }, provide) =>
    provide(async phone => {
      const page = await openPhone();
      await signInAs(page, phone);
      return page;
    }),

  app: async ({ admin, signIn }, provide) =>
    provide(await signIn(admin.user.phone)),
});
