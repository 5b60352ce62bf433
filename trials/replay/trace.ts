import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { number, object, date } from 'yup';
import type { Fix } from '../../app/src/device/types';

/** A fix, and when the phone got it, which may be long after it was taken. */
export interface TraceRow extends Fix {
  loggedAt: number;
}

const rowSchema = object({
  fix_time: date().required(),
  logged_time: date().required(),
  latitude: number().min(-90).max(90).required(),
  longitude: number().min(-180).max(180).required(),
  accuracy_m: number().required(),
});

export function readTrace(path: string): TraceRow[] {
  return parse<TraceRow, Record<string, string>>(readFileSync(path), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
    on_record(record, { lines }) {
      try {
        const row = rowSchema.validateSync(record);
        return {
          latitude: row.latitude,
          longitude: row.longitude,
          accuracyM: row.accuracy_m,
          takenAt: row.fix_time.getTime(),
          loggedAt: row.logged_time.getTime(),
        };
      } catch (error) {
        throw new Error(`${path}, line ${lines}: ${(error as Error).message}`);
      }
    },
  });
}
