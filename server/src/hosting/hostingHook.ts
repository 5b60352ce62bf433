import type { FastifyInstance } from 'fastify';
import { serveOpenApi } from './openApi';
import { serveWebBuild, WEB_PATH, type WebBuildOptions } from './webBuild';

// Helmet rebuilds a dozen headers for each request, and only these few mean anything for JSON.
const API_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** A `beforeRoutes` hook that adds the security headers, the browser build and `/openapi.json`. */
export const hostingHook =
  (options: WebBuildOptions) => async (app: FastifyInstance) => {
    app.addHook('onRequest', (request, reply, done) => {
      if (!request.url.startsWith(WEB_PATH)) {
        reply.headers(API_HEADERS);
      }
      done();
    });
    await app.register(serveWebBuild, options);
    await serveOpenApi(app);
  };
