import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_BODY_BYTES } from '@geofence/contract';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyServerOptions,
} from 'fastify';
import type { Database } from './database';
import { ApiError, invalidField, notFound } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
const OUTAGE_RETRY_S = 5;

/** A Fastify instance on which every failure, its own included, has the API's error shape. */
export function createHttpServer(
  database: Database,
  options: FastifyServerOptions = {},
) {
  const app = Fastify({
    requestTimeout: REQUEST_TIMEOUT_MS,
    ...options,
    bodyLimit: MAX_BODY_BYTES,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) =>
      refuse(reply, invalidField('url', 'The address is malformed')),
    clientErrorHandler: refuseOnSocket,
  });

  app.setNotFoundHandler(() => notFound('route'));
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = asApiError(error, database);
    if (refusal.status >= 500) {
      // Not the whole error: a database's details can quote a row.
      const { code, message, stack } = error;
      request.log.error({ code, stack }, message);
    }
    refuse(reply, refusal);
  });
  acceptJson(app);
  endConnectionsOnClose(app);
  return app;
}

function refuse(reply: FastifyReply, { status, body, details }: ApiError) {
  if (details.retryAfterS) {
    reply.header('retry-after', details.retryAfterS);
  }
  reply.code(status).send(body);
}

function asApiError(error: FastifyError, database: Database) {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError(
      'too_large',
      `The body is over ${MAX_BODY_BYTES / 1024} KB.`,
    );
  }
  if (statusCode < 500) {
    return error.code?.startsWith('FST_ERR_CTP')
      ? notJson()
      : new ApiError('invalid', 'The request is malformed.');
  }
  if (database.isOutage(error)) {
    return new ApiError(
      'unavailable',
      'The database is unavailable. Try again shortly.',
      {
        retryAfterS: OUTAGE_RETRY_S,
      },
    );
  }
  return new ApiError('internal', 'The server could not answer this request.');
}

const notJson = () =>
  invalidField('body', 'The body must be JSON, sent as application/json');

/** Clients label an empty body in many ways, and all of them mean no body. */
function acceptJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length > 0 ? notJson() : null),
  );
}

/** For requests that are too broken to reach a route. */
function refuseOnSocket({ code }: NodeJS.ErrnoException, socket: Socket) {
  if (!socket.writable) {
    socket.destroy();
    return;
  }
  const { status, body } =
    code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new ApiError('timeout', 'The request took too long to arrive.')
      : code === 'HPE_HEADER_OVERFLOW'
        ? new ApiError('too_large', 'The address and headers are too long.')
        : new ApiError('invalid', 'The request is not valid HTTP.');
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
    'Connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${json}`, () => socket.destroy());
}

/** A connection that was busy when closing began would otherwise idle until its keep-alive ran out. */
function endConnectionsOnClose(app: FastifyInstance) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
