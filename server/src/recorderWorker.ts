import { workerData } from 'piscina';
import { connectDatabase } from './core/database';
import { recorderOn, type Batch } from './events/recorder';

const database = connectDatabase(workerData);
const record = recorderOn(database);

/** An error loses its class and code between threads, so an outage is told apart here. */
export const recordBatch = (batch: Batch) =>
  record(batch).catch((error: Error) => ({
    failure: error.stack ?? error.message,
    isOutage: database.isOutage(error),
  }));
