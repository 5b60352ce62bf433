import fc from 'fast-check';
import { createTestDatabase } from '../../../test/testDatabase';
import { openDatabase } from '.';
import { insertRows, queryOver } from './manyRows';

// As the API's schemas allow: no NUL and no half surrogate.
const text = fc.oneof(
  fc.string({ unit: 'binary' }).filter(value => !value.includes('\0')),
  fc.constantFrom('007', '1e3', 'null', '[1]', '"', '\\u0041', "'; --"),
);
const event = fc.record({
  userId: text,
  occurredAt: fc.maxSafeInteger(),
  accuracyM: fc.option(
    fc.double({ min: 0, max: Number.MAX_SAFE_INTEGER, noNaN: true }),
  ),
});
const REST = {
  signInId: 's',
  affiliationId: 'a',
  geofenceId: 'g',
  type: 'enter',
  receivedAt: 0,
  delayed: 0,
  initial: 0,
  seq: -1,
  sortAt: 0,
  displaced: 0,
  hidden: 0,
};

let location, db, close;
beforeEach(async () => {
  location = await createTestDatabase();
  ({ db, close } = await openDatabase(location));
});
afterEach(() => close().finally(location.remove));

test('rows are stored in order, with each text and number as it was given', async () => {
  const storesFaithfully = fc.asyncProperty(
    fc.array(event, { maxLength: 40, size: 'max' }),
    async events => {
      await db.deleteFrom('events').execute();
      await insertRows(
        db,
        'events',
        events.map((given, n) => ({ id: String(n), ...given, ...REST })),
      );
      const stored = await db
        .selectFrom('events')
        .select(['userId', 'occurredAt', 'accuracyM'])
        .orderBy('arrival')
        .execute();
      expect(stored).toEqual(events);
    },
  );
  await fc.assert(storesFaithfully, { seed: 1, numRuns: 50 });
});

test('a query over rows answers for the rows of each call', async () => {
  const echo = queryOver((handle, given) =>
    handle.selectFrom(given).select('name'),
  );
  for (const names of [['a'], [], ['<rows>', '$1', '?']]) {
    const rows = names.map(name => ({ name }));
    expect(await echo(db, rows)).toEqual(rows);
  }
});

test('a query over rows refuses a parameter, which later calls could not fill', () => {
  const first = queryOver((handle, given) =>
    handle.selectFrom(given).select('name').limit(1),
  );
  expect(() => first(db, [{ name: 'a' }])).toThrow('no other parameter');
});
