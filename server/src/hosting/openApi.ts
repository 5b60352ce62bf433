import swagger from '@fastify/swagger';
import { ERROR_STATUS } from '@geofence/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { description, version } from '../../../package.json';
import type { Route } from '../core/route';

const REFUSAL = {
  description: 'A refusal',
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string', enum: Object.keys(ERROR_STATUS) },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
      },
    },
  },
};

function describe(route: Route): FastifySchema {
  const { url, summary, params, query, body, status = 200 } = route;
  return {
    summary,
    tags: url.split('/').slice(1, 2),
    ...(route.kind !== 'open' && {
      description: `Roles: ${route.access.join(', ')}`,
      security: [{ accessToken: [] }],
    }),
    params: params && convertSchema(params),
    querystring: query && convertSchema(query),
    body: body && convertSchema(body),
    response: {
      [status]: {
        description: 'Success',
        type: status === 204 ? 'null' : 'object',
      },
      default: REFUSAL,
    },
  };
}

/** Serves a description of the API routes that are declared after this call. */
export async function serveOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Geofence Entry Alert', description, version },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.route ? describe(config.route) : { hide: true },
    }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
