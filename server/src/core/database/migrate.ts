import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import type { Engine } from './engine';
import { initialSchema } from './initialSchema';
import type { Db } from './tables';

/** Call inside a write, whose lock lets only one starting process migrate. */
export async function migrate(db: Db, engine: Engine) {
  const migrations: Record<string, Migration> = {
    '0001-initial': { up: schema => initialSchema(schema, engine) },
  };
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    disableTransactions: true,
  });

  await refuseIfNewer(db, Object.keys(migrations));
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

async function refuseIfNewer(db: Db, known: string[]) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) {
    return;
  }
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  if (rows.some(({ name }) => !known.includes(name))) {
    throw new Error(
      'The database is newer than this server, and was left untouched. Upgrade the server, or restore an older backup.',
    );
  }
}
