import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestDatabase {
  dataDir: string;
  databaseUrl?: string;
  remove(): Promise<void>;
}

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database: on that PostgreSQL server if there is one, or else SQLite. */
export async function createTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  const dataDir = mkdtempSync(join(tmpdir(), 'geofence-test-'));
  const removeDir = async () =>
    rmSync(dataDir, { recursive: true, force: true });
  if (!serverUrl) {
    return { dataDir, remove: removeDir };
  }
  const name = `geofence_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await administer(
        serverUrl,
        `drop database if exists ${name} with (force)`,
      );
      await removeDir();
    },
  };
}
