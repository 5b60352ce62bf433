import type { onRequestHookHandler } from 'fastify';
import { ApiError } from '../core/errors';
import { isLoopback } from '../core/loopback';

/**
 * Behind a proxy, refuses whatever crossed a network unencrypted or went around the proxy.
 * The refusal is a 503 because phones drop an event at a 4xx, and this is no fault of theirs.
 */
export const requireHttps: onRequestHookHandler = (request, _reply, done) =>
  request.protocol === 'https' ||
  request.url === '/health' ||
  isLoopback(request.ip)
    ? done()
    : done(
        new ApiError(
          'unavailable',
          'This server takes only HTTPS, from a proxy in TRUST_PROXY that sends X-Forwarded-Proto.',
        ),
      );
