import { SECOND_MS } from '@geofence/contract';
import type { FastifyInstance } from 'fastify';

// Shorter than the ten seconds after which Docker kills a container.
const DRAIN_MS = 8 * SECOND_MS;
const IDLE_SWEEP_MS = 50;

/** Resolves at the first SIGTERM or SIGINT. Later ones are ignored, since npm repeats Ctrl+C. */
export const stopSignal = () =>
  new Promise<void>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

/** Stops listening, lets the requests under way finish, and cuts off any that stall. */
export async function drain(app: FastifyInstance) {
  // A kept-alive connection that falls idle after `close` would stay open for over a minute.
  const sweep = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_SWEEP_MS,
  );
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
