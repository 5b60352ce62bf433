import {
  sql,
  type AliasedRawBuilder,
  type Compilable,
  type Insertable,
} from 'kysely';
import type { Db, Tables } from './tables';

const ROW_SOURCE = 'jsonb_each';
const GAP = '<rows>';

/** The rows of a call, as a table. */
export type Given<Row> = AliasedRawBuilder<Row, 'given'>;

/** Such statements read the same for any number of rows, so they are few, and worth preparing. */
export const takesManyRows = (statement: string) =>
  statement.includes(ROW_SOURCE);

/**
 * A query that is built once, and then run over different rows. The rows are its only
 * parameter, so write its constants with `sql.lit`.
 */
export function queryOver<Row extends object, Result>(
  build: (db: Db, given: Given<Row>) => Compilable<Result>,
) {
  let statement: string | undefined;
  return (db: Db, rows: readonly Row[]) => {
    statement ??= textOf(build(db, sql.raw<Row>(GAP).as('given')));
    return runOver<Result>(db, statement, rows);
  };
}

/** A `queryOver` the distinct ids of each call, as `given.id`. */
export function queryOverIds<Result>(
  build: (db: Db, given: Given<{ id: string }>) => Compilable<Result>,
) {
  const run = queryOver(build);
  return (db: Db, ids: string[]) =>
    run(
      db,
      [...new Set(ids)].map(id => ({ id })),
    );
}

function textOf(query: Compilable) {
  const compiled = query.compile();
  if (compiled.parameters.length > 0) {
    throw new Error('A query over rows takes no other parameter');
  }
  return compiled.sql;
}

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) {
  const columns = Object.keys(rows[0] ?? {}).map(name => `"${name}"`);
  await runOver(
    db,
    `insert into "${table}" (${columns}) select * from ${GAP} as given`,
    rows,
  );
}

/**
 * The rows travel as one JSON parameter, which meets no limit on parameters.
 * Each must have the first one's keys, in the same order.
 */
async function runOver<Result>(
  db: Db,
  statement: string,
  rows: readonly object[],
) {
  if (!rows[0]) {
    return [];
  }
  const cells = rows.map(row => Object.values(row));
  const columns = Object.keys(rows[0]).map((name, place) => {
    const isText = cells.some(row => typeof row[place] === 'string');
    return `cast(value ->> ${place} as ${isText ? 'text' : 'numeric'}) as "${name}"`;
  });
  const [head, tail] = statement.split(GAP);
  const opening = sql.raw(`${head}(select ${columns} from ${ROW_SOURCE}`);
  // Every row passes this, but PostgreSQL expects one to, and so plans lookups by key.
  const closing = sql.raw(`where key || '' = key)${tail}`);
  // PostgreSQL's `jsonb_each` takes no array.
  const json = JSON.stringify({ ...cells });
  const query = sql<Result>`${opening}(${json}) ${closing}`;
  return (await query.execute(db)).rows;
}
