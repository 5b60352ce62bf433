import { queueAlerts } from '../alerts/recipients';
import type { Change } from '../core/change';
import { bit, type Db } from '../core/database/tables';
import { judge, type Accepted } from './judge';
import type { Report } from './report';
import { readStandings } from './standing';

/** Stores reports with their presence changes and alerts, and answers each in order. */
export async function recordReports(change: Change, reports: Report[]) {
  const answers = [];
  for (const round of rounds(reports)) {
    const found = await readStandings(
      change.db,
      round.map(({ report }) => report),
    );
    const standings = new Map(
      found.map(standing => [standing.userId, standing]),
    );
    const accepted: Accepted[] = [];
    for (const { report, index } of round) {
      const verdict = await judge(
        change.db,
        report,
        standings.get(report.userId),
      );
      answers[index] = verdict.answer;
      if (verdict.accepted) {
        accepted.push(verdict.accepted);
      }
    }
    await storeEvents(change.db, accepted);
    await storePresence(change.db, accepted);
    await queueAlerts(
      change,
      accepted.filter(({ alerts }) => alerts),
    );
  }
  return answers;
}

/** A member appears once in a round, so that each report sees what their last one did. */
function rounds(reports: Report[]) {
  const seen = new Map<string, number>();
  const all: { report: Report; index: number }[][] = [];
  reports.forEach((report, index) => {
    const round = seen.get(report.userId) ?? 0;
    seen.set(report.userId, round + 1);
    (all[round] ??= []).push({ report, index });
  });
  return all;
}

async function storeEvents(db: Db, accepted: Accepted[]) {
  const rows = accepted.map(event => ({
    id: event.id,
    userId: event.userId,
    signInId: event.signInId,
    affiliationId: event.affiliationId,
    geofenceId: event.geofenceId,
    type: event.type,
    occurredAt: event.occurredAt,
    receivedAt: event.receivedAt,
    accuracyM: event.accuracyM,
    delayed: bit(event.delayed),
    initial: bit(event.initial),
    seq: event.seq,
    sortAt: event.sortAt,
    displaced: bit(event.sortAt !== event.occurredAt),
    hidden: bit(event.isDebounced),
  }));
  if (rows.length > 0) {
    await db.insertInto('events').values(rows).execute();
  }
  const revealed = accepted.flatMap(({ reveals }) => reveals ?? []);
  if (revealed.length > 0) {
    await db
      .updateTable('events')
      .set({ hidden: 0 })
      .where('arrival', 'in', revealed)
      .execute();
  }
}

/** The rows exist already. An upsert is the portable way to update many, each with its own values. */
async function storePresence(db: Db, accepted: Accepted[]) {
  const rows = accepted.flatMap(
    ({ userId, geofenceId, presence, sortAt, seq }) =>
      presence
        ? {
            userId,
            geofenceId,
            inside: bit(presence.inside),
            since: presence.since,
            newestSortAt: sortAt,
            newestSeq: seq,
          }
        : [],
  );
  if (rows.length === 0) {
    return;
  }
  await db
    .insertInto('assignments')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['userId', 'geofenceId']).doUpdateSet(eb => ({
        inside: eb.ref('excluded.inside'),
        since: eb.ref('excluded.since'),
        newestSortAt: eb.ref('excluded.newestSortAt'),
        newestSeq: eb.ref('excluded.newestSeq'),
      })),
    )
    .execute();
}
