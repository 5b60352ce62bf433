import { extname, join } from 'node:path';

// This file and the bundle in dist/server are both two folders below the package's root.
const DIST = join(__dirname, '../../dist');

export const WEB_BUILD_DIR = join(DIST, 'web');
export const PLACE_INDEX_FILE = join(DIST, 'places.db');

/** Beside this file in the source, and beside the bundle once built. */
export const RECORDER_WORKER_FILE = join(
  __dirname,
  `recorderWorker${extname(__filename)}`,
);
