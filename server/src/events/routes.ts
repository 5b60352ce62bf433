import { eventSchema, historySchema } from '@geofence/contract';
import { batched } from '../core/batched';
import { ownRoute, scopedRoute } from '../core/route';
import type { Services } from '../core/services';
import { readHistory } from './history';
import { historyScope } from './historyScope';
import { recordReports } from './record';
import { toReport, type Report } from './report';

export function eventRoutes({ database, commit, clock }: Services) {
  // Syncing to disk is the main cost of an event, so concurrent ones share a commit.
  const record = batched(
    (reports: Report[]) => commit(change => recordReports(change, reports)),
    database.isOutage,
  );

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
