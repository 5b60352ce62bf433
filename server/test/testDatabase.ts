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

/** Runs a statement on the PostgreSQL server that TEST_DATABASE_URL names. */
async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database: on PostgreSQL if TEST_DATABASE_URL is set, or else SQLite. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const dataDir = mkdtempSync(join(tmpdir(), 'geofence-test-'));
  const removeDir = async () =>
    rmSync(dataDir, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) {
    return { dataDir, remove: removeDir };
  }
  const name = `geofence_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await administer(`drop database if exists ${name} with (force)`);
      await removeDir();
    },
  };
}
