import {
  PAGE_SIZE,
  parsePhone,
  plainText,
  searchForm,
  type UserSearch,
} from '@geofence/contract';
import { sql } from 'kysely';
import { string, tuple } from 'yup';
import { among } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { pageOf, readCursor } from '../core/paging';
import { detailPresenter } from './details';
import { existingUsers } from './records';

const keyPart = string()
  .defined()
  .matches(/^\P{Cc}*$/u);
const cursorSchema = tuple([keyPart, keyPart]).required();

export async function searchUsers(
  db: Db,
  now: number,
  affiliationIds: string[],
  { q, cursor }: UserSearch,
) {
  let query = existingUsers(db).where(among('affiliationId', affiliationIds));
  if (q) {
    const digits = digitsOfNumber(q);
    const byName = contains('searchName', searchForm(q));
    query = query.where(eb =>
      digits ? eb.or([byName, contains('phone', digits)]) : byName,
    );
  }
  if (cursor) {
    const after = sql.join(readCursor(cursor, cursorSchema));
    query = query.where(sql<boolean>`("sortName", id) > (${after})`);
  }
  const rows = await query
    .orderBy('sortName')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();

  const { items, nextCursor } = pageOf(rows, PAGE_SIZE, row => [
    row.sortName,
    row.id,
  ]);
  return {
    items: items.map(await detailPresenter(db, now, items)),
    nextCursor,
  };
}

const contains = (column: string, text: string) =>
  sql<boolean>`${sql.ref(column)} like ${`%${text.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

/** What to look for in a stored number, if the search is a number or part of one. */
function digitsOfNumber(search: string) {
  const typed = plainText(search);
  if (!/^[\d\s+()[\]./\p{Pd}\u2212]+$/u.test(typed)) {
    return undefined;
  }
  // A national 0 after the country code is not stored.
  const international = typed.replace(/^((?:\+|00)\d{1,3})[\s(-]+0/, '$1');
  const digits = international.replace(/[^\d+]/g, '');
  // Nor is a leading 00 or 0, though in a short search such as 0102 it is part of the number.
  return (
    parsePhone(typed) ??
    (digits.length > 4 ? digits.replace(/^00?/, '') : digits)
  );
}
