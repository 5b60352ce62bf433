import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import type { Engine } from './engine';

type Column = ColumnDefinitionBuilder;
const required = (column: Column) => column.notNull();
const key = (column: Column) => column.notNull().primaryKey();
const startsAs = (value: string | number) => (column: Column) =>
  column.notNull().defaultTo(value);
const idOf = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`);

/** The columns are described in `tables.ts`. */
export async function initialSchema(db: Kysely<unknown>, engine: Engine) {
  const text = engine.textType;
  const table = (name: string) => db.schema.createTable(name);
  const index = (name: string, on: string, columns: string[]) =>
    db.schema.createIndex(name).on(on).columns(columns);
  const is = (column: string, value: number) =>
    sql<boolean>`${sql.ref(column)} = ${sql.lit(value)}`;
  const eventOrder = ['sortAt', 'seq', 'arrival'];

  const steps = [
    table('settings')
      .addColumn('name', text, key)
      .addColumn('value', text, required),

    table('affiliations')
      .addColumn('id', text, key)
      .addColumn('name', text, required)
      .addColumn('status', text, required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('createdBy', text, required),

    table('users')
      .addColumn('id', text, key)
      .addColumn('phone', text, required)
      .addColumn('displayName', text, required)
      .addColumn('searchName', text, required)
      .addColumn('sortName', text, required)
      .addColumn('role', text, required)
      .addColumn('affiliationId', text, c => c.references('affiliations.id'))
      .addColumn('active', 'integer', required)
      .addColumn('deleted', 'integer', startsAs(0))
      .addColumn('permissionState', text, startsAs('none'))
      .addColumn('timeZone', text)
      .addColumn('lastSeenAt', 'bigint'),
    index('users_by_phone', 'users', ['phone']),
    index('users_one_per_phone', 'users', ['phone'])
      .unique()
      .where(is('deleted', 0)),
    index('users_by_affiliation', 'users', [
      'affiliationId',
      'deleted',
      'sortName',
      'id',
    ]),

    table('managers')
      .addColumn('userId', text, idOf('users'))
      .addColumn('affiliationId', text, idOf('affiliations'))
      .addColumn('onEnter', 'integer', startsAs(1))
      .addColumn('onExit', 'integer', startsAs(1))
      .addColumn('quietStart', text)
      .addColumn('quietEnd', text)
      .addPrimaryKeyConstraint('managers_key', ['userId', 'affiliationId']),
    index('managers_by_affiliation', 'managers', ['affiliationId']),

    table('geofences')
      .addColumn('id', text, key)
      .addColumn('affiliationId', text, idOf('affiliations'))
      .addColumn('name', text, required)
      .addColumn('latitude', 'double precision', required)
      .addColumn('longitude', 'double precision', required)
      .addColumn('radiusM', 'integer', required)
      .addColumn('active', 'integer', required)
      .addColumn('deleted', 'integer', startsAs(0))
      .addColumn('updatedAt', 'bigint', required),
    index('geofences_by_affiliation', 'geofences', ['affiliationId']),

    table('assignments')
      .addColumn('userId', text, idOf('users'))
      .addColumn('geofenceId', text, idOf('geofences'))
      .addColumn('assigned', 'integer', startsAs(1))
      .addColumn('pausedAt', 'bigint')
      .addColumn('resumedAt', 'bigint')
      .addColumn('inside', 'integer')
      .addColumn('since', 'bigint')
      .addColumn('clearedAt', 'bigint')
      .addColumn('newestSortAt', 'bigint')
      .addColumn('newestSeq', 'bigint')
      .addPrimaryKeyConstraint('assignments_key', ['userId', 'geofenceId']),
    index('assignments_by_geofence', 'assignments', ['geofenceId']),
    // By time, so that the entries in one commit share a page.
    index('assignments_inside', 'assignments', ['since', 'userId']).where(
      is('inside', 1),
    ),

    table('pauses')
      .addColumn('userId', text, idOf('users'))
      .addColumn('geofenceId', text, idOf('geofences'))
      .addColumn('pausedAt', 'bigint', required)
      .addColumn('resumedAt', 'bigint', required),
    index('pauses_by_assignment', 'pauses', ['userId', 'geofenceId']),

    // Users and fences are never removed, so events go without the cost of foreign keys.
    table('events')
      .addColumn('arrival', engine.serialKeyType)
      .addColumn('id', text, required)
      .addColumn('userId', text, required)
      .addColumn('signInId', text, required)
      .addColumn('affiliationId', text, required)
      .addColumn('geofenceId', text, required)
      .addColumn('type', text, required)
      .addColumn('occurredAt', 'bigint', required)
      .addColumn('receivedAt', 'bigint', required)
      .addColumn('accuracyM', 'double precision')
      .addColumn('delayed', 'integer', required)
      .addColumn('initial', 'integer', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('sortAt', 'bigint', required)
      .addColumn('displaced', 'integer', required)
      .addColumn('hidden', 'integer', required),
    index('events_one_per_id', 'events', ['id', 'userId']).unique(),
    index('events_by_user', 'events', ['userId', ...eventOrder]),
    index('events_by_geofence', 'events', ['geofenceId', ...eventOrder]).where(
      is('hidden', 0),
    ),
    index('events_by_affiliation', 'events', [
      'affiliationId',
      ...eventOrder,
    ]).where(is('hidden', 0)),
    // Every history page reads all of these in its days, so the index holds all that it asks.
    index('events_displaced', 'events', [
      'occurredAt',
      'affiliationId',
      'geofenceId',
      'userId',
      ...eventOrder,
    ])
      .where(is('displaced', 1))
      .where(is('hidden', 0)),

    table('signIns')
      .addColumn('id', text, key)
      .addColumn('userId', text, idOf('users'))
      .addColumn('refreshHash', text, required)
      .addColumn('previousRefreshHash', text)
      .addColumn('refreshedAt', 'bigint', required)
      .addColumn('pushToken', text),
    index('sign_ins_by_user', 'signIns', ['userId']),

    table('messages')
      .addColumn('signInId', text, c => idOf('signIns')(c).onDelete('cascade'))
      .addColumn('id', text, required)
      .addColumn('kind', text, required)
      .addColumn('affiliationId', text)
      .addColumn('json', text, required)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('messages_key', ['signInId', 'id']),

    table('signInCodes')
      .addColumn('phoneHash', text, key)
      .addColumn('codeHash', text, required)
      .addColumn('triesLeft', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),

    table('rateLimits')
      .addColumn('keyHash', text, key)
      .addColumn('used', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
