import type { EventReceipt } from '@geofence/contract';
import { readAffiliation } from '../affiliations/records';
import type { Crossing } from '../alerts/recipients';
import type { Db } from '../core/database/tables';
import { decideCurrent, decideLate, isCurrent, type Decision } from './decide';
import { neighbours, sortTime } from './order';
import type { Report } from './report';
import type { Standing } from './standing';

/** A report that is to be stored, and how. */
export interface Accepted extends Crossing {
  report: Report;
  decision: Decision;
  sortAt: number;
}

export type Refusal = 'archived' | 'notMonitored';
export type Answer = EventReceipt | Refusal;

interface Verdict {
  answer: Answer;
  accepted?: Accepted;
}

export async function judge(
  db: Db,
  report: Report,
  standing?: Standing,
): Promise<Verdict> {
  const { id, delayed } = report;
  if (standing && standing.repeatWasDelayed !== null) {
    return {
      answer: {
        id,
        outcome: 'duplicate',
        delayed: standing.repeatWasDelayed === 1,
      },
    };
  }
  if (
    !standing?.affiliationId ||
    !standing.memberName ||
    !standing.geofenceName
  ) {
    return { answer: 'notMonitored' };
  }
  const { affiliationId, memberName, geofenceName } = standing;
  if (await wasPaused(db, report, standing)) {
    const { status } = await readAffiliation(db, affiliationId);
    return { answer: status === 'archived' ? status : 'notMonitored' };
  }

  const sortAt = await sortTime(db, report, standing);
  const decision = isCurrent(report, sortAt, standing)
    ? decideCurrent(report, standing)
    : decideLate(report, await neighbours(db, report, sortAt));
  return {
    answer: {
      id,
      outcome: decision.isDebounced ? 'debounced' : 'recorded',
      delayed,
    },
    accepted: {
      report,
      decision,
      sortAt,
      affiliationId,
      memberName,
      geofenceName,
    },
  };
}

async function wasPaused(
  db: Db,
  { userId, geofenceId, occurredAt }: Report,
  { pausedAt, resumedAt }: Standing,
) {
  if (pausedAt !== null && occurredAt >= pausedAt) {
    return true;
  }
  if (resumedAt === null || occurredAt >= resumedAt) {
    return false;
  }
  const pause = await db
    .selectFrom('pauses')
    .select('pausedAt')
    .where('userId', '=', userId)
    .where('geofenceId', '=', geofenceId)
    .where('pausedAt', '<=', occurredAt)
    .where('resumedAt', '>', occurredAt)
    .executeTakeFirst();
  return pause !== undefined;
}
