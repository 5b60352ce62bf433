import { join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export const WEB_PATH = '/app/';

export interface WebBuildOptions {
  /** The absolute path of the browser build. */
  webDir: string;
  mapTileUrl: string;
}

// react-native-web adds an empty <style> element, and fills it through the CSS object model.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const tileOrigins = (mapTileUrl: string) =>
  mapTileUrl.replace('{s}', '*').match(/^https?:\/\/[^/]+/) ?? [];

const contentPolicy = (mapTileUrl: string) => ({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    scriptSrc: "'self'",
    styleSrc: ["'self'", EMPTY_STYLE],
    imgSrc: ["'self'", 'data:', ...tileOrigins(mapTileUrl)],
    fontSrc: "'self'",
    connectSrc: "'self'",
    // The demo shows two of these pages side by side.
    frameSrc: "'self'",
    frameAncestors: "'self'",
    baseUri: "'none'",
    formAction: "'none'",
  },
});

/** Serves the browser build under `WEB_PATH`, and sends visitors to `/` there. */
export async function serveWebBuild(
  app: FastifyInstance,
  { webDir, mapTileUrl }: WebBuildOptions,
) {
  await app.register(helmet, {
    contentSecurityPolicy: contentPolicy(mapTileUrl),
    // OpenStreetMap refuses tile requests that carry no Referer.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  const hashedFiles = join(webDir, 'assets') + sep;
  await app.register(fastifyStatic, {
    root: webDir,
    prefix: WEB_PATH,
    redirect: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        file.startsWith(hashedFiles)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
  app.get('/', (_request, reply) => reply.redirect(WEB_PATH));
}
