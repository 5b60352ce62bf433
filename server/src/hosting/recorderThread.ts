import { Piscina } from 'piscina';
import { Outage, type Database, type Location } from '../core/database';
import type { Batch, Recorder } from '../events/recorder';
import { RECORDER_WORKER_FILE } from '../packageFiles';
import type { recordBatch } from '../recorderWorker';

/** Commits events on a thread and connection of their own, so that requests are read while the disk syncs. */
export function startRecorderThread(database: Database, location: Location) {
  const thread = new Piscina<Batch, Awaited<ReturnType<typeof recordBatch>>>({
    filename: RECORDER_WORKER_FILE,
    name: 'recordBatch',
    workerData: location,
    minThreads: 1,
    maxThreads: 1,
    // Otherwise an idle thread would not notice that PostgreSQL had closed its connection.
    atomics: 'disabled',
    recordTiming: false,
  });
  const recorder: Recorder = async batch => {
    const result = await database.inTurn(() => thread.run(batch));
    if ('failure' in result) {
      throw new (result.isOutage ? Outage : Error)(result.failure);
    }
    return result;
  };
  return { recorder, stop: () => thread.destroy() };
}
