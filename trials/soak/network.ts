import { randomUUID } from 'node:crypto';
import { HOUR_MS, SECOND_MS, type EventReport } from '@geofence/contract';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { InjectOptions } from 'fastify';
import type { TestServer } from '../../server/test/startTestServer';
import { checkHasNoCoordinates } from './oracle/privacy';
import { strikes, type World } from './world';

type Request = InternalAxiosRequestConfig<string | undefined>;

const FOREIGN_REPLIES = [
  { status: 200, data: '<html>Sign in to the Wi-Fi</html>' },
  { status: 200, data: '{"captive":true}' },
  { status: 401, data: '{"error":"login required"}' },
  { status: 403, data: 'Forbidden' },
];

/** Carries the phone's requests to the server's HTTP handler, unreliably. */
export function unreliableNetwork(
  world: World,
  server: TestServer,
): AxiosAdapter {
  const { agenda, chance } = world;
  const repeatChance = world.sabotage === 'idempotency' ? 1 : 0.04;

  async function serve({ method, url, headers }: Request, payload?: string) {
    if (world.link === 'serverDown') {
      return null;
    }
    const { statusCode: status, body } = await server.app.inject({
      method: method?.toUpperCase() as InjectOptions['method'],
      url,
      headers: headers.toJSON(true) as InjectOptions['headers'],
      payload,
    });
    if (url === '/events' && payload && status !== 401) {
      const report: EventReport = JSON.parse(payload);
      if (!world.arrivals.has(report.id)) {
        world.arrivals.set(report.id, {
          ...report,
          at: agenda.now(),
          wasRefused: status === 403,
        });
      }
    }
    return { status, data: body };
  }

  /** The server works while the agenda waits, so its speed cannot change the order of events. */
  const carry = (
    request: Request,
    payload: string | undefined,
    delayMs: number,
  ) =>
    new Promise<Awaited<ReturnType<typeof serve>>>(resolve =>
      agenda.after(delayMs, () => serve(request, payload).then(resolve)),
    );

  function fault(name: string, probability = 0.04) {
    const isStruck = strikes(world, probability);
    if (isStruck) {
      world.count(name);
    }
    return isStruck;
  }

  async function exchange(request: Request) {
    const isEvent = request.url === '/events';
    const payload = isEvent
      ? sabotaged(world, request.data, false)
      : request.data;
    if (world.link === 'portal') {
      world.count('portal replies');
      return chance.oneOf(FOREIGN_REPLIES);
    }
    if (fault('lost requests')) {
      return null;
    }
    if (fault('repeated requests')) {
      await carry(request, payload, 1);
    }
    const reply = await carry(request, payload, chance.span(20, SECOND_MS));
    if (
      isEvent &&
      reply?.status === 200 &&
      fault('events repeated later', repeatChance)
    ) {
      void carry(
        request,
        sabotaged(world, payload, true),
        chance.span(SECOND_MS, HOUR_MS),
      );
    }
    return fault('lost replies') ? null : reply;
  }

  return async request => {
    const sent = JSON.stringify([request.url, request.params, request.data]);
    checkHasNoCoordinates(world, 'A request', sent);
    const reply = await exchange(request);
    if (!reply) {
      await agenda.sleep(request.timeout ?? 0);
      throw new Error('Timed out');
    }
    if (request.url === '/auth/refresh') {
      world.count('token renewals');
    }
    if (request.url === '/me/assignments' && reply.data.includes('"items"')) {
      world.listDeliveredAt = agenda.now();
    }
    return { ...reply, statusText: '', headers: {}, config: request };
  };
}

/** Takes from an event what the server needs to place it, or to know it for a repeat. */
function sabotaged(
  { sabotage }: World,
  payload: string | undefined,
  isRepeat: boolean,
) {
  const report: EventReport = JSON.parse(payload ?? '{}');
  const seq = report.seq ?? 0;
  if (sabotage === 'ordering' && !isRepeat) {
    return JSON.stringify({ ...report, seq: 1_000_000 - seq });
  }
  return sabotage === 'idempotency' && isRepeat
    ? JSON.stringify({ ...report, id: randomUUID(), seq: undefined })
    : payload;
}
