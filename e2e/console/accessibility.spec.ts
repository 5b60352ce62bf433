import { expectAccessible } from '../support/accessibility';
import { test } from '../support/fixtures';
import { tourAffiliations, tourConsole } from './tour';

const audit = (page, screen: string) =>
  test.step(screen, () => expectAccessible(page));

test('the admin’s screens have no serious accessibility fault', async ({
  server,
  admin,
  signIn,
}) => {
  test.slow();
  await tourConsole({ server, admin, signIn }, audit);
});

test('the operator’s screens have no serious accessibility fault', ({
  server,
  signIn,
}) => tourAffiliations({ server, signIn }, audit));
