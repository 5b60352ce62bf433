import { WEB_BUILD_DIR } from '../../server/src/packageFiles';
import { announce } from '../run.mjs';
import { findPostgres, startPostgres } from './postgres';
import { requireChromium } from './requireChromium';
import { runCheck, runJest, runPlaywright, type Tally } from './runners';

async function testOnPostgres() {
  const programs = findPostgres();
  if (!programs) {
    return 'left out, as PostgreSQL is not installed';
  }
  const cluster = await startPostgres(programs);
  try {
    return runJest(['--selectProjects=server'], {
      TEST_DATABASE_URL: cluster.url,
    });
  } finally {
    await cluster.remove();
  }
}

const STEPS = {
  Formatting: () => runCheck('format:check'),
  Lint: () => runCheck('lint'),
  Types: () => runCheck('typecheck'),
  'Tests, with the server on SQLite': () =>
    runJest([], { TEST_DATABASE_URL: '' }),
  'Server tests on PostgreSQL': testOnPostgres,
  'Phone builds': () => runCheck('check:native'),
  'Browser tests': () =>
    runPlaywright({ CHROMIUM_PATH: requireChromium(), WEB_DIR: WEB_BUILD_DIR }),
};

const inWords = ({ passed, failed }: Tally) =>
  `${passed} passed, ${failed} failed`;

async function main() {
  const total = { passed: 0, failed: 0 };
  const summary = [];
  for (const [name, step] of Object.entries(STEPS)) {
    announce(name);
    let result: Tally | string;
    try {
      result = await step();
    } catch (error) {
      console.error(error);
      result = { passed: 0, failed: 1 };
    }
    if (typeof result !== 'string') {
      total.passed += result.passed;
      total.failed += result.failed;
      result = inWords(result);
    }
    summary.push(`${name} (${result})`);
  }
  announce('Summary');
  console.log([...summary, '', inWords(total)].join('\n'));
  process.exitCode = total.failed > 0 ? 1 : 0;
}

void main();
