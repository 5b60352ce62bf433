import { createTestDatabase } from '../../../test/testDatabase';
import { openDatabase } from '.';

// A connection left open would keep a finished command from exiting.
test('closing lets go of a database that was only written to', async () => {
  const location = await createTestDatabase();
  try {
    const database = await openDatabase(location);
    await database.close();
    await expect(database.write(async () => {})).rejects.toMatchObject({
      message: expect.stringMatching(/not open|after calling end/),
    });
  } finally {
    await location.remove();
  }
});
