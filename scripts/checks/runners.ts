import { existsSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { npm, ROOT } from '../run.mjs';

export interface Tally {
  passed: number;
  failed: number;
}

type Settings = Record<string, string>;

const REPORT = join(ROOT, '.cache/test-report.json');
const MAX_WORKERS = 4;

function runScript(script: string, args: string[], settings: Settings) {
  rmSync(REPORT, { force: true });
  const env = { ...process.env, MAP_TILE_URL: '', ...settings };
  return npm(['run', '-s', script, '--', ...args], { env });
}

const readReport = () =>
  existsSync(REPORT) ? JSON.parse(readFileSync(REPORT, 'utf8')) : {};

// A runner can fail with no failed test, as when a file does not compile.
const tally = (succeeded: boolean, passed = 0, failed = 0): Tally => ({
  passed,
  failed: Math.max(failed, succeeded ? 0 : 1),
});

/** A script that passes or fails as a whole. */
export function runCheck(script: string) {
  const succeeded = runScript(script, [], {});
  return tally(succeeded, Number(succeeded));
}

export function runJest(args: string[], settings: Settings) {
  const workers = Math.min(availableParallelism(), MAX_WORKERS);
  const succeeded = runScript(
    'test:unit',
    [`--maxWorkers=${workers}`, '--json', `--outputFile=${REPORT}`, ...args],
    settings,
  );
  const { numPassedTests, numFailedTests } = readReport();
  return tally(succeeded, numPassedTests, numFailedTests);
}

export function runPlaywright(settings: Settings) {
  const succeeded = runScript('test:browser', ['--reporter=list,json'], {
    PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT,
    ...settings,
  });
  const { stats } = readReport();
  return tally(succeeded, stats?.expected, stats?.unexpected);
}
