import type { Page } from '@geofence/contract';
import type { Schema } from 'yup';
import { invalidField } from './errors';

export const wholeList = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});

/** `rows` holds one more than `size` when another page follows. */
export function pageOf<Row>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => unknown[],
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}

export function readCursor<Key>(cursor: string, schema: Schema<Key>): Key {
  try {
    const key: unknown = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    return schema.validateSync(key, { strict: true });
  } catch {
    throw invalidField('cursor', 'Must be a cursor from an earlier page');
  }
}

const collator = new Intl.Collator('en', { numeric: true });

export const byName = (a: { name: string; id: string }, b: typeof a) =>
  collator.compare(a.name, b.name) || collator.compare(a.id, b.id);
