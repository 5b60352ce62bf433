import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Change } from './change';
import { outOfScope } from './errors';
import { parseInput, withoutBlanks } from './input';
import { isFromThisMachine } from './loopback';
import type { Route, RouteInput } from './route';
import { requireReach, requireUnarchived, type Caller } from './scope';
import type { Services } from './services';

type Authenticate = (request: FastifyRequest) => Promise<Caller>;

/** The one place where sign-in, role, input and scope are checked, in that order. */
export function registerRoutes(
  app: FastifyInstance,
  routes: Route[],
  services: Services,
  authenticate: Authenticate,
) {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.route?.access) {
      throw new Error(`${method} ${url} declares no access rule`);
    }
  });
  app.decorateRequest('caller', null);

  for (const route of routes) {
    app.route({
      method: route.method,
      url: route.url,
      config: { route },
      exposeHeadRoute: route.access === 'public',
      // Before the body is read, so that strangers cost little.
      onRequest: request => admit(route, request, authenticate),
      async handler(request, reply) {
        const result = await answer(
          route,
          readInput(route, request, reply),
          services,
        );
        return reply
          .code(route.status ?? 200)
          .header('cache-control', 'no-store')
          .send(result);
      },
    });
  }
}

async function admit(
  route: Route,
  request: FastifyRequest,
  authenticate: Authenticate,
) {
  if (route.kind === 'open') {
    if (route.access === 'loopback' && !isFromThisMachine(request)) {
      throw outOfScope();
    }
    return;
  }
  const caller = await authenticate(request);
  if (!route.access.includes(caller.role)) {
    throw outOfScope();
  }
  request.setDecorator('caller', caller);
}

const readInput = (
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): RouteInput => ({
  params: route.params && parseInput(route.params, request.params),
  query: route.query && parseInput(route.query, withoutBlanks(request.query)),
  body: route.body && parseInput(route.body, request.body),
  request,
  reply,
});

function answer(
  route: Route,
  input: RouteInput,
  { database, commit, clock }: Services,
) {
  if (route.kind === 'open') {
    return route.handle(input);
  }
  const caller = input.request.getDecorator<Caller>('caller');
  if (route.kind === 'own') {
    return route.handle({ ...input, caller });
  }

  const isWrite = route.method !== 'GET';
  const handleInScope = async (change: Change) => {
    const context = { ...input, ...change, caller };
    const affiliationIds = await route.scope(context);
    requireReach(caller, affiliationIds);
    if (isWrite && !route.evenIfArchived?.(input)) {
      await requireUnarchived(change.db, affiliationIds);
    }
    return route.handle({ ...context, affiliationIds });
  };
  return isWrite
    ? commit(handleInScope)
    : handleInScope({ db: database.db, now: clock.now(), outbox: [] });
}
