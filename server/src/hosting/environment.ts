import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { SetupError } from './SetupError';

export type Environment = Record<string, string | undefined>;

/** The process's environment laid over `.env` in the working folder. */
export function readEnvironment(): Environment {
  const text = existsSync('.env') ? readFileSync('.env', 'utf8') : '';
  // Parsed as it is, UTF-16 would read as a file with no settings.
  if (text.includes('\0')) {
    throw new SetupError('.env must be saved as UTF-8');
  }
  return { ...parse(text), ...process.env };
}
