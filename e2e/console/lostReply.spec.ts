import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, fill, heading, openTab, rows, save } from './steps';

/** Presses Save, and lets the request arrive but not its reply. */
async function saveWithoutReply(page: Page, path: string) {
  await page.route(`**${path}`, async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
}

test('a new geofence saved again after a lost reply exists once, as last typed', async ({
  app,
}) => {
  await openTab(app, 'Geofences');
  await button(app, 'Add geofence').click();
  await fill(app, { Name: 'Depot', Latitude: '51.5', Longitude: '0' });
  await saveWithoutReply(app, '/geofences');
  await fill(app, { Name: 'Dock' });
  await save(app);
  await expect(rows(app, 'geofence')).toHaveText([/Dock/]);

  await button(app, 'Add geofence').click();
  await fill(app, { Name: 'Yard', Latitude: '52', Longitude: '0' });
  await save(app);
  await expect(rows(app, 'geofence')).toHaveText([/Dock/, /Yard/]);
});

test('a new affiliation saved again after a lost reply exists once', async ({
  server,
  signIn,
}) => {
  const operator = await server.operator();
  const page = await signIn(operator.user.phone);
  await button(page, 'Add affiliation').click();
  await fill(page, { Name: 'Harbour' });
  await saveWithoutReply(page, '/affiliations');
  await button(page, 'Save').click();
  await expect(heading(page, 'Edit affiliation')).toBeVisible();
  expect((await operator.get('/affiliations')).items).toMatchObject([
    { name: 'Harbour' },
  ]);
});
