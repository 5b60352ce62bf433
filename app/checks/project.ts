import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Yields one sentence for each fault that it finds. */
export type Check = (scratchDir: string) => Iterable<string>;

export const inApp = (...parts: string[]) =>
  path.resolve(__dirname, '..', ...parts);

export const inPackages = (...parts: string[]) =>
  inApp('../node_modules', ...parts);

export const read = (file: string) => readFileSync(file, 'utf8');

export const appName: string = JSON.parse(read(inApp('app.json'))).name;

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1] ?? '');

export function* missingFrom(
  found: unknown[],
  wanted: string[],
  where: string,
) {
  for (const item of new Set(wanted.filter(each => !found.includes(each)))) {
    yield `${where} lacks ${item}`;
  }
}

export function* missingPaths(base: string, paths: string[], where: string) {
  for (const each of paths) {
    if (!existsSync(path.resolve(base, each))) {
      yield `${where} refers to ${each}, which does not exist`;
    }
  }
}

/** Runs a program in app/. It throws, with what the program complained of, if that fails. */
export const run = (program: string, args: string[], env = {}) =>
  execFileSync(program, args, {
    cwd: inApp(),
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

export const reactNative = (args: string[], env = {}) =>
  run(process.execPath, [inPackages('react-native/cli.js'), ...args], env);
