import { insertUser } from '../../server/src/users/records';
import { testPhone } from '../../server/test/apiHelpers';
import { expect, test } from '../support/fixtures';
import {
  button,
  dialog,
  fill,
  openTab,
  rows,
  save,
  scrollUntil,
} from './steps';

const numbers = (count: number) =>
  Array.from({ length: count }, (_, index) => index + 1);

test('lists and choosers stay usable with 5,000 members and 200 geofences', async ({
  server,
  admin,
  app,
}) => {
  const { affiliationId } = admin.user;
  await server.database.write(async db => {
    for (const n of numbers(5000)) {
      await insertUser(db, {
        displayName: `Member ${n}`,
        phone: testPhone(100 + n),
        role: 'member',
        affiliationId,
      });
    }
  });
  await Promise.all(
    numbers(200).map(n =>
      server.createGeofence(admin, {
        name: `Gate ${n}`,
        latitude: 51 + (n % 20) / 100,
        longitude: Math.floor(n / 20) / 50,
      }),
    ),
  );

  await openTab(app, 'Members');
  await scrollUntil(app, 'member-list', async () =>
    expect(await rows(app, 'member', 'Member 110').count()).toBe(1),
  );
  await fill(app, { 'Search by name or number': 'member 4999' });
  await rows(app, 'member', 'Member 4999').click();
  await button(app, /^Geofences/).click();
  await fill(app, { Search: 'gate 199' });
  await app.getByRole('checkbox', { name: 'Gate 199' }).click();
  await button(app, 'Done').click();
  await button(app, 'Geofences Gate 199').click();
  await expect(app.getByRole('checkbox').first()).toBeChecked();
  await button(app, 'Done').click();
  await save(app);

  await openTab(app, 'History');
  await button(app, /^Member: /).click();
  await scrollUntil(app, 'option-list', async () =>
    expect(await dialog(app).getByText('Member 60').count()).toBe(1),
  );
  await fill(app, { Search: 'member 5000' });
  await app.getByRole('radio', { name: 'Member 5000' }).click();
  await expect(button(app, 'Member: Member 5000')).toBeVisible();

  await openTab(app, 'Geofences');
  await scrollUntil(app, 'geofence-list', async () =>
    expect(await rows(app, 'geofence', 'Gate 200').count()).toBe(1),
  );
  await app.getByRole('radio', { name: 'Map' }).click();
  await expect(app.locator('path.fence-circle')).toHaveCount(200);
});
