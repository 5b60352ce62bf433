import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the app into a folder of this run's own, unless WEB_DIR names a finished build. */
export default async function buildWeb() {
  if (process.env.WEB_DIR) {
    return;
  }
  const outDir = await mkdtemp(join(tmpdir(), 'geofence-web-'));
  const { build } = await import('vite');
  await build({
    configFile: join(__dirname, '../../app/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  });
  process.env.WEB_DIR = outDir;
  return () => rm(outDir, { recursive: true });
}
