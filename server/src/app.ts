import { HOUR_MS } from '@geofence/contract';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { affiliationRoutes } from './affiliations/routes';
import { openEventStream } from './alerts/eventStream';
import { messageRoutes } from './alerts/messageRoutes';
import { removeExpiredMessages } from './alerts/messages';
import { prefRoutes } from './alerts/prefRoutes';
import { authenticator } from './auth/authenticate';
import { removeExpiredCredentials } from './auth/cleanUp';
import { loadKeys } from './auth/keys';
import { keepLastSeen } from './auth/lastSeen';
import { authRoutes } from './auth/routes';
import { committer } from './core/change';
import { systemClock, type Clock } from './core/clock';
import type { Database } from './core/database';
import { createHttpServer } from './core/http';
import { pushSender, type PushGateway } from './core/pushGateway';
import { registerRoutes } from './core/registerRoutes';
import type { Services } from './core/services';
import { loggingSmsSender, type SmsSender } from './core/smsSender';
import { statusRoutes } from './core/statusRoutes';
import { demoRoutes } from './demo/routes';
import { seedDemo } from './demo/seed';
import { loadSharedClock } from './demo/sharedClock';
import { recorderOn, type Recorder } from './events/recorder';
import { eventRoutes } from './events/routes';
import { geofenceRoutes } from './geofences/routes';
import { placeRoutes } from './places/routes';
import { userRoutes } from './users/routes';

export interface AppOptions {
  /** Whoever opened it closes it, after closing the app. */
  database: Database;
  /** Accept the fixed code from this machine, and apply no rate limits. */
  local: boolean;
  /** Create the demo's accounts, once. */
  demo: boolean;
  /** Serve `/demo` and `/demo/clock`. */
  movableClock: boolean;
  /** Local mode can do without one, and logs the codes. */
  smsSender?: SmsSender;
  mapTileUrl: string;
  clock?: Clock;
  /** In place of the gateway that wakes long polls. */
  pushGateway?: PushGateway;
  /** In place of committing events on this thread. */
  recorder?: Recorder;
  fastify?: FastifyServerOptions;
  /** Routes added here are not part of the API, and need no access rule. */
  beforeRoutes?: (app: FastifyInstance) => Promise<void>;
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, local, demo, movableClock, mapTileUrl } = options;
  if (!local && (!options.smsSender || demo || movableClock)) {
    throw new Error(
      'Outside local mode the server needs an SMS sender, and has no demo.',
    );
  }
  const app = createHttpServer(database, options.fastify);
  const { log } = app;
  await options.beforeRoutes?.(app);
  await app.after();

  const keys = await loadKeys(database);
  const clock = await loadSharedClock(database, options.clock ?? systemClock);
  const smsSender =
    options.smsSender ?? loggingSmsSender(line => log.info(line));
  const stream = await openEventStream(database);
  const push = pushSender(options.pushGateway ?? stream.gateway, log);
  const commit = committer(database, clock, push);
  const services: Services = { database, commit, push, clock, log };

  const routes = [
    ...statusRoutes(services, { local, demo: movableClock, mapTileUrl }),
    ...authRoutes(services, { keys, local, smsSender }),
    ...userRoutes(services),
    ...affiliationRoutes,
    ...geofenceRoutes(services),
    ...eventRoutes(services, options.recorder ?? recorderOn(database)),
    ...messageRoutes(services, stream),
    ...prefRoutes,
    ...placeRoutes,
    ...(movableClock ? demoRoutes(services, clock) : []),
  ];
  const lastSeen = keepLastSeen(services);
  registerRoutes(
    app,
    routes,
    services,
    authenticator(services, keys, lastSeen),
  );

  if (demo) {
    await commit(seedDemo);
  }
  await cleanUp(services);
  const cleaning = setInterval(cleanUp, HOUR_MS, services).unref();
  app.addHook('preClose', stream.close);
  app.addHook('onClose', async () => {
    clearInterval(cleaning);
    await lastSeen.close();
    await database.drain();
  });
  return app;
}

const cleanUp = ({ commit, log }: Services) =>
  commit(async change => {
    await removeExpiredCredentials(change);
    await removeExpiredMessages(change);
  }).catch((error: Error) =>
    log.warn(`Clean-up failed, and will be tried again: ${error.message}`),
  );
