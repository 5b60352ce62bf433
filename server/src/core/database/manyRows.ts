import { sql, type Insertable } from 'kysely';
import type { Db, Tables } from './tables';

/**
 * `rows` as a table to select from. They travel as one JSON parameter, so a statement
 * is as quick to build for any number of rows, and meets no limit on parameters.
 * There must be a row, and each must have the first one's keys, in the same order.
 */
export function tableOf<Row extends object>(rows: readonly Row[]) {
  const cells = rows.map(row => Object.values(row));
  const columns = Object.keys(rows[0] ?? {}).map((name, place) => {
    const isText = cells.some(row => typeof row[place] === 'string');
    return `cast(value ->> ${place} as ${isText ? 'text' : 'numeric'}) as "${name}"`;
  });
  // PostgreSQL's `jsonb_each` takes no array, and its planner learns the count from the limit.
  const json = JSON.stringify({ ...cells });
  return sql<Row>`(select ${sql.raw(columns.join(', '))} from jsonb_each(${json}) limit ${rows.length})`;
}

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) {
  if (rows[0]) {
    const columns = Object.keys(rows[0]).map(name => `"${name}"`);
    await sql`insert into ${sql.table(table)} (${sql.raw(columns.join(', '))}) select * from ${tableOf(rows)} as given`.execute(
      db,
    );
  }
}
