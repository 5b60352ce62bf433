import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const announce = text => console.log(`\n▸ ${text}`);

/** Runs a program in the project's root with its output shown, and tells whether it succeeded. */
export const succeeds = (program, args, options) =>
  spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options })
    .status === 0;

/** Like `succeeds`, for npm. On Windows npm is a batch file, so its script is run instead. */
export const npm = (args, options) =>
  process.env.npm_execpath
    ? succeeds(process.execPath, [process.env.npm_execpath, ...args], options)
    : succeeds('npm', args, options);

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}
