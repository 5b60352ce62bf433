import { sql, type Expression, type SqlBool } from 'kysely';

/** `column in (values)`. PostgreSQL refuses an empty list. */
export const among = (
  column: string,
  values: readonly string[],
): Expression<SqlBool> =>
  values.length === 0
    ? sql`1 = 0`
    : sql`${sql.ref(column)} in (${sql.join(values)})`;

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

/**
 * A condition in a form that no index serves, so that the planner takes a better one.
 * PostgreSQL expects half the rows to pass it, and so walks that index in order.
 */
export const unindexed = (condition: Expression<SqlBool>) =>
  sql<SqlBool>`coalesce(${condition}, false)`;
