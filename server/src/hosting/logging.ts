import {
  LogController,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

const PHONE_NUMBER = /(?:\+|%2B)\d{5,}(\d{2})/gi;

/** JSON lines on standard output. Requests are logged only at the debug level. */
export const loggingOptions = (level: string): FastifyServerOptions => ({
  logController: new LogController({
    disableRequestLogging: level !== 'debug',
  }),
  logger: {
    level,
    serializers: {
      // The route's pattern stands in for the URL, whose query may hold a name or a number.
      req: ({ method, routeOptions }: FastifyRequest) => ({
        method,
        url: routeOptions.url,
      }),
      // A database error's other properties quote the row that caused it.
      err: ({ name, code, message, stack = '' }) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
    hooks: { streamWrite: line => line.replace(PHONE_NUMBER, '+…$1') },
  },
});
