import type { Database } from '../core/database';
import type { Push } from '../core/pushGateway';
import type { Answer } from './judge';
import { recordReports } from './record';
import type { Report } from './report';

export interface Batch {
  reports: Report[];
  now: number;
}

export interface Recorded {
  answers: Answer[];
  outbox: Push[];
}

/** Commits a batch of reports. What goes in and out is plain data, so that it can cross threads. */
export type Recorder = (batch: Batch) => Promise<Recorded>;

export const recorderOn =
  (database: Database): Recorder =>
  ({ reports, now }) =>
    database.write(async db => {
      const outbox: Push[] = [];
      const answers = await recordReports({ db, now, outbox }, reports);
      return { answers, outbox };
    });
