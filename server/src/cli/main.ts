#!/usr/bin/env node
import { Command } from 'commander';
import { description, name, version } from '../../../package.json';
import { ApiError } from '../core/errors';
import { readEnvironment } from '../hosting/environment';
import { parseSettings } from '../hosting/settings';
import { SetupError } from '../hosting/SetupError';
import { backup } from './backup';
import { operatorAdd } from './operator';
import { serve } from './serve';

// Databases and backups hold phone numbers and the signing secret.
process.umask(0o077);

const settings = () => parseSettings(readEnvironment());

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help for usage.')
  .addHelpText(
    'afterAll',
    '\nSettings come from the environment, or from .env in the working folder: see .env.example.',
  );

program
  .command('serve')
  .description('run the API, and serve the browser build under /app/')
  .option('--local', 'on loopback only, with a fixed sign-in code', false)
  .option('--demo', 'add demo data and a movable clock (needs --local)', false)
  .action(mode => serve(settings(), mode));

program
  .command('operator')
  .description('manage operators')
  .command('add')
  .description("create an operator, or restore one's access")
  .argument('<phone>', 'with its country code, in quotes if it has spaces')
  .argument('<name...>', 'the name to show')
  .action((phone, words) =>
    operatorAdd(settings(), { phone, displayName: words.join(' ') }),
  );

program
  .command('backup')
  .description('copy the SQLite database, also while the server runs')
  .argument('<file>', 'a file that does not exist yet')
  .action(file => backup(settings(), file));

program.parseAsync().catch(error => {
  const isExpected = error instanceof SetupError || error instanceof ApiError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
