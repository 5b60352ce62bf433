import { expectAccessible } from '../support/accessibility';
import { test } from './steps';
import { tourMemberScreens } from './tour';

test('the member’s screens have no serious accessibility fault', async ({
  member,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone();
  await tourMemberScreens(phone, member, screen =>
    test.step(screen, () => expectAccessible(phone)),
  );
});
