import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { SetupError } from './SetupError';

export type Environment = Record<string, string | undefined>;

/** An unquoted value with a # in it, which would be cut short there as if by a comment. */
const CUT_SHORT = /^\s*(?:export +)?(\w+) *=(?: *[^\s"'`#]+)?#/m;

/** The process's environment laid over `.env` in the working folder. */
export function readEnvironment(): Environment {
  const text = existsSync('.env') ? readFileSync('.env', 'utf8') : '';
  // Parsed as it is, UTF-16 would read as a file with no settings.
  if (text.includes('\0')) {
    throw new SetupError('.env must be saved as UTF-8');
  }
  const [, setting] = CUT_SHORT.exec(text) ?? [];
  if (setting) {
    throw new SetupError(`${setting} holds a #, so .env must quote its value`);
  }
  return { ...parse(text), ...process.env };
}
