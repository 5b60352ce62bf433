import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { hostingHook } from '../hosting/hostingHook';
import { loggingOptions } from '../hosting/logging';
import { checkMode, type Mode } from '../hosting/mode';
import { startRecorderThread } from '../hosting/recorderThread';
import { requireHttps } from '../hosting/requireHttps';
import type { Settings } from '../hosting/settings';
import { blaming } from '../hosting/SetupError';
import { drain, stopSignal } from '../hosting/shutdown';
import { keepDemoApart, locationOf, openStorage } from '../hosting/storage';
import { readTls } from '../hosting/tls';
import { webhookSmsSender } from '../hosting/webhookSmsSender';
import { WEB_BUILD_DIR } from '../packageFiles';
import { printWelcome } from './welcome';

export async function serve(settings: Settings, mode: Mode) {
  checkMode(settings, mode);
  const https = await readTls(settings);
  const database = await openStorage(settings, mode.demo);
  const thread = startRecorderThread(database, locationOf(settings, mode.demo));
  try {
    await keepDemoApart(database.db, settings, mode);
    const app = await buildApp({
      database,
      recorder: thread.recorder,
      ...mode,
      movableClock: mode.demo,
      mapTileUrl: settings.MAP_TILE_URL,
      // The demo's numbers are made up, and must not reach a real gateway.
      smsSender: mode.demo ? undefined : smsSenderOf(settings),
      fastify: {
        ...loggingOptions(settings.LOG_LEVEL),
        ...(https && { https }),
        trustProxy: settings.TRUST_PROXY,
      },
      beforeRoutes: instance => addHosting(instance, settings),
    });
    await listenUntilStopped(app, settings, mode);
  } finally {
    await thread.stop();
    await database.close();
  }
}

const smsSenderOf = ({ SMS_WEBHOOK_URL, SMS_WEBHOOK_SECRET }: Settings) =>
  SMS_WEBHOOK_URL
    ? webhookSmsSender({ url: SMS_WEBHOOK_URL, secret: SMS_WEBHOOK_SECRET })
    : undefined;

function addHosting(app: FastifyInstance, settings: Settings) {
  if (settings.TRUST_PROXY) {
    app.addHook('onRequest', requireHttps);
  }
  const { MAP_TILE_URL: mapTileUrl } = settings;
  return hostingHook({ webDir: WEB_BUILD_DIR, mapTileUrl })(app);
}

async function listenUntilStopped(
  app: FastifyInstance,
  { HOST: host, PORT: port }: Settings,
  mode: Mode,
) {
  const stopped = stopSignal();
  try {
    await app.ready();
    const origin = await blaming(
      `HOST ${host} and PORT ${port} cannot be used`,
      () => app.listen({ host, port: Number(port) }),
    );
    if (mode.local) {
      printWelcome(origin, mode.demo);
    }
    await stopped;
    app.log.info('Stopping');
  } finally {
    await drain(app);
  }
}
