import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError, Option, program } from 'commander';
import { EPISODE_DAYS, type Episode, type Outcome } from './episode';
import { SABOTAGES } from './world';

const MAX_WORKERS = 3;

function wholeNumber(text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number from 1 to 999999999.');
  }
  return Number(text);
}

const options = program
  .name('npm run soak --')
  .option(
    '--seed <n>',
    'the first episode’s seed',
    wholeNumber,
    randomInt(1, 1e8),
  )
  .option('--days <n>', 'phone-days to simulate', wholeNumber, 100)
  .addOption(
    new Option(
      '--sabotage <what>',
      'break this, to see the oracle fail',
    ).choices(SABOTAGES),
  )
  .parse()
  .opts<Episode>();

const totals: Record<string, number> = { 'phone-days': 0, violations: 0 };
let started = 0;

function record({ seed, days, violations, tally }: Outcome) {
  const counts = {
    ...tally,
    'phone-days': days,
    violations: violations.length,
  };
  for (const [name, count] of Object.entries(counts)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  if (violations.length > 0) {
    process.exitCode = 1;
    const sabotage = options.sabotage ? ` --sabotage ${options.sabotage}` : '';
    console.log(
      `FAILED: npm run soak -- --seed ${seed} --days ${days}${sabotage}`,
    );
    for (const { property, detail } of violations.slice(0, 5)) {
      console.log(`  ${property}: ${detail}`);
    }
  }
}

function startWorker() {
  const worker = fork(join(__dirname, 'worker.ts'));
  function next() {
    const days = Math.min(EPISODE_DAYS, options.days - started * EPISODE_DAYS);
    if (days > 0) {
      worker.send({ ...options, seed: options.seed + started++, days });
    } else {
      worker.disconnect();
    }
  }
  worker.on('message', (outcome: Outcome) => {
    record(outcome);
    next();
  });
  worker.on('exit', code => {
    if (code !== 0) {
      process.exitCode = 1;
    }
  });
  next();
}

console.log(`Simulating ${options.days} phone-days from seed ${options.seed}`);
const workers = Math.min(
  MAX_WORKERS,
  availableParallelism(),
  Math.ceil(options.days / EPISODE_DAYS),
);
Array.from({ length: workers }, startWorker);
process.once('beforeExit', () => {
  for (const name of Object.keys(totals).sort()) {
    console.log(`${String(totals[name]).padStart(9)}  ${name}`);
  }
});
