import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { SECOND_MS } from '@geofence/contract';
import { array, number, object, string } from 'yup';
import { replayTrace } from './replayTrace';
import { readTrace } from './trace';

const casesSchema = array(
  object({
    trace: string().required(),
    latitude: number().min(-90).max(90).required(),
    longitude: number().min(-180).max(180).required(),
    radiusM: number().positive().required(),
  }),
)
  .min(1)
  .required();

async function main(casesPath: string | undefined) {
  if (!casesPath) {
    throw new Error('Usage: npm run -s replay -- CASES.json');
  }
  const cases = casesSchema.validateSync(
    JSON.parse(new TextDecoder().decode(readFileSync(casesPath))),
  );
  const total = { fixRequests: 0, awakeMs: 0, periodicWakes: 0 };
  for (const { trace, latitude, longitude, radiusM } of cases) {
    const rows = readTrace(resolve(dirname(casesPath), trace));
    const { events, cost } = await replayTrace(rows, {
      latitude,
      longitude,
      radiusM,
    });
    console.log(JSON.stringify({ trace, radiusM, events }));
    total.fixRequests += cost.fixRequests;
    total.awakeMs += cost.awakeMs;
    total.periodicWakes += cost.periodicWakes;
  }
  const perVisit = (sum: number) => (sum / cases.length).toFixed(1);
  console.error(
    `Per visit: ${perVisit(total.fixRequests)} position requests ` +
      `(${perVisit(total.periodicWakes)} periodic wakes), ` +
      `${perVisit(total.awakeMs / SECOND_MS)} s awake for fixes`,
  );
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
