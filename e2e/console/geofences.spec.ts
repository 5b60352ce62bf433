import { expect, test } from '../support/fixtures';
import {
  button,
  confirm,
  field,
  fill,
  heading,
  openTab,
  rows,
  save,
} from './steps';

test('takes coordinates and a radius as people type them', async ({
  admin,
  app,
}) => {
  await openTab(app, 'Geofences');
  await button(app, 'Add geofence').click();
  await fill(app, {
    Name: 'Depot',
    Latitude: '91',
    Longitude: '0.12° W',
    'Radius in metres': '150 m',
  });
  await expect(app.getByText(/Below 200 m/)).toBeVisible();
  await button(app, 'Save').click();
  await expect(field(app, 'Latitude')).toHaveAccessibleDescription(
    'Latitude must be a number from −90 to 90',
  );

  await fill(app, { Latitude: '51,5', 'Radius in metres': '1,000' });
  await save(app);
  expect((await admin.get('/geofences')).items).toMatchObject([
    { latitude: 51.5, longitude: -0.12, radiusM: 1000, active: true },
  ]);
});

test('address search, the pin and the slider fill the fields', async ({
  admin,
  app,
}) => {
  await openTab(app, 'Geofences');
  await button(app, 'Add geofence').click();
  await fill(app, { Name: 'Office', 'Address search': 'zurich' });
  await button(app, /^Z[uü]rich,/)
    .first()
    .click();
  await expect(field(app, 'Latitude')).toHaveValue(/^47\.3/);
  const found = await field(app, 'Longitude').inputValue();

  const pin = button(app, 'Centre of the geofence');
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await app.mouse.down();
  await app.mouse.move(x + 80, y + 10, { steps: 5 });
  await app.mouse.up();
  await expect(field(app, 'Longitude')).not.toHaveValue(found);

  await app.getByRole('slider').click();
  await expect(field(app, 'Radius in metres')).toHaveValue(/^2[456]\d0$/);
  await save(app);
  const [fence] = (await admin.get('/geofences')).items;
  expect(fence.longitude).toBeGreaterThan(Number(found));
  expect(fence.radiusM).toBeGreaterThan(2000);
});

test('a geofence is switched off, and then deleted', async ({
  server,
  admin,
  app,
}) => {
  await server.createGeofence(admin);
  await openTab(app, 'Geofences');
  await rows(app, 'geofence').click();
  await app.getByRole('switch', { name: 'Active' }).click();
  await save(app);
  await expect(rows(app, 'geofence')).toContainText('Inactive');

  await rows(app, 'geofence').click();
  await expect(app.getByRole('switch', { name: 'Active' })).not.toBeChecked();
  await confirm(app, 'Delete geofence', 'Delete');
  await expect(heading(app, 'No geofences yet')).toBeVisible();
});
