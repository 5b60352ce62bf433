import { eventSchema, historySchema } from '@geofence/contract';
import { batched } from '../core/batched';
import { ApiError, archived } from '../core/errors';
import { ownRoute, scopedRoute } from '../core/route';
import type { Services } from '../core/services';
import { readHistory } from './history';
import { historyScope } from './historyScope';
import type { Refusal } from './judge';
import type { Recorder } from './recorder';
import { toReport, type Report } from './report';

const refusal = (answer: Refusal) =>
  answer === 'archived'
    ? archived()
    : new ApiError(
        'out_of_scope',
        'This geofence was not monitored for you at the time of the event.',
      );

export function eventRoutes(
  { database, push, clock }: Services,
  recorder: Recorder,
) {
  // Syncing to disk is the main cost of an event, so concurrent ones share a commit.
  const record = batched(async (reports: Report[]) => {
    const { answers, outbox } = await recorder({ reports, now: clock.now() });
    outbox.forEach(push);
    return answers.map(answer =>
      typeof answer === 'string' ? refusal(answer) : answer,
    );
  }, database.isOutage);

  return [
    ownRoute({
      method: 'POST',
      url: '/events',
      summary: 'Report a crossing. It is on disk before the reply',
      access: ['member'],
      body: eventSchema,
      handle: ({ caller, body }) => record(toReport(body, caller, clock.now())),
    }),

    scopedRoute({
      method: 'GET',
      url: '/events',
      summary: 'Event history, newest first',
      access: ['admin', 'member'],
      query: historySchema,
      scope: historyScope,
      handle: readHistory,
    }),
  ];
}
