import { queueAlerts } from '../alerts/recipients';
import type { Change } from '../core/change';
import { insertRows, queryOver, type Given } from '../core/database/manyRows';
import { bit, type Bit, type Db } from '../core/database/tables';
import { judge, type Accepted, type Answer } from './judge';
import type { Report } from './report';
import { readStandings } from './standing';

/** Stores reports with their presence changes and alerts, and answers each in order. */
export async function recordReports(change: Change, reports: Report[]) {
  const answers: Answer[] = [];
  for (const round of rounds(reports)) {
    const found = await readStandings(
      change.db,
      round.map(({ report: { id, userId, geofenceId } }) => ({
        id,
        userId,
        geofenceId,
      })),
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
    await store(change, accepted);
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

/** The three do not wait for each other, so the alerts are composed while PostgreSQL stores the rest. */
async function store(change: Change, accepted: Accepted[]) {
  const alerting = accepted.filter(({ decision }) => decision.alerts);
  const steps = [
    queueAlerts(change, alerting),
    storeEvents(change.db, accepted),
    storePresence(change.db, accepted),
  ];
  // After a failure, a step still under way would write outside the transaction.
  await Promise.all(steps).finally(() => Promise.allSettled(steps));
}

async function storeEvents(db: Db, accepted: Accepted[]) {
  await insertRows(
    db,
    'events',
    accepted.map(({ report, decision, sortAt, affiliationId }) => ({
      id: report.id,
      userId: report.userId,
      signInId: report.signInId,
      affiliationId,
      geofenceId: report.geofenceId,
      type: report.type,
      occurredAt: report.occurredAt,
      receivedAt: report.receivedAt,
      accuracyM: report.accuracyM,
      delayed: bit(report.delayed),
      initial: bit(report.initial),
      seq: report.seq,
      sortAt,
      displaced: bit(sortAt !== report.occurredAt),
      hidden: bit(decision.isDebounced),
    })),
  );
  const revealed = accepted.flatMap(({ decision }) => decision.reveals ?? []);
  if (revealed.length > 0) {
    await db
      .updateTable('events')
      .set({ hidden: 0 })
      .where('arrival', 'in', revealed)
      .execute();
  }
}

async function storePresence(db: Db, accepted: Accepted[]) {
  const rows = accepted.flatMap(({ report, decision: { presence }, sortAt }) =>
    presence
      ? {
          userId: report.userId,
          geofenceId: report.geofenceId,
          inside: bit(presence.inside),
          since: presence.since,
          sortAt,
          seq: report.seq,
        }
      : [],
  );
  await updatePresence(db, rows);
}

interface NewPresence extends Pick<Report, 'userId' | 'geofenceId' | 'seq'> {
  inside: Bit;
  since: number;
  sortAt: number;
}

const updatePresence = queryOver((db, given: Given<NewPresence>) =>
  db
    .updateTable('assignments')
    .from(given)
    .set(eb => ({
      inside: eb.ref('given.inside'),
      since: eb.ref('given.since'),
      newestSortAt: eb.ref('given.sortAt'),
      newestSeq: eb.ref('given.seq'),
    }))
    .whereRef('assignments.userId', '=', 'given.userId')
    .whereRef('assignments.geofenceId', '=', 'given.geofenceId'),
);
