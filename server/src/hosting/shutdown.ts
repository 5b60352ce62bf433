import { SECOND_MS } from '@geofence/contract';
import type { FastifyInstance } from 'fastify';

// Shorter than the ten seconds after which Docker kills a container.
const DRAIN_MS = 8 * SECOND_MS;

/** Resolves at the first SIGTERM or SIGINT. Later ones are ignored, since npm repeats Ctrl+C. */
export const stopSignal = () =>
  new Promise<void>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

/** Stops listening, lets the requests under way finish, and cuts off any that stall. */
export function drain(app: FastifyInstance) {
  setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
  return app.close();
}
