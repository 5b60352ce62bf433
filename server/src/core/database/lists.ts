import { sql, type Expression, type SqlBool } from 'kysely';

/** `column in (values)`. PostgreSQL refuses an empty list. */
export const among = (
  column: string | Expression<string>,
  values: readonly string[],
): Expression<SqlBool> =>
  values.length === 0
    ? sql`1 = 0`
    : sql`${typeof column === 'string' ? sql.ref(column) : column} in (${sql.join(values)})`;

export function groupBy<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return groups;
}

/** A text column in a form that no index serves, so that the planner takes a better one. */
export const unindexed = (column: string) =>
  sql<string>`(${sql.ref(column)} || '')`;
