import { sql } from 'kysely';
import { createTestDatabase } from '../../../test/testDatabase';
import { openDatabase } from '.';

let location, database;
beforeEach(async () => {
  location = await createTestDatabase();
  database = await openDatabase(location);
});
afterEach(() => location.remove());

// A connection left open would keep a finished command from exiting.
test('closing lets go of a database that was only written to', async () => {
  await database.close();
  await expect(database.write(async () => {})).rejects.toMatchObject({
    message: expect.stringMatching(/not open|after calling end/),
  });
});

test('a query sent behind a faulty one does not look like an outage', async () => {
  const outcomes = await database.write(db =>
    Promise.allSettled([
      sql`select * from nowhere`.execute(db),
      sql`select 1`.execute(db),
    ]),
  );
  await database.close();
  const errors = outcomes.flatMap(({ reason }) => reason ?? []);
  expect(errors[0].message).toContain('nowhere');
  expect(errors.filter(database.isOutage)).toEqual([]);
});
