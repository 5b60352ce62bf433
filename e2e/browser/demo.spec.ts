import { button, field, heading } from '../console/steps';
import { allowEverything, expectMonitoring } from '../member/steps';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  allowNotifications,
  expectNotices,
  expectTenMinutesAfter,
  letTenMinutesPass,
  minutesShown,
  press,
} from '../support/phone';
import { signInAs } from '../support/signIn';

test.use({
  serverOptions: { demo: true },
  viewport: { width: 1440, height: 860 },
});

async function openDemo(page, server) {
  await page.goto(server.url);
  const frames = {
    member: page.frameLocator('[title="Member’s phone"]'),
    admin: page.frameLocator('[title="Admin’s phone"]'),
  };
  const numberOf = async (name: string) =>
    (await button(page, new RegExp(`^${name}`)).innerText()).match(/\+\d+/)[0];
  await signInAs(frames.admin, await numberOf('Demo Admin'));
  await signInAs(frames.member, await numberOf('Demo Member'));
  await allowEverything(frames.member);
  return frames;
}

test('the demo page shows a crossing on one phone as an alert on the other', async ({
  page,
  server,
}) => {
  const { member, admin } = await openDemo(page, server);
  await expect(page.getByText('The code is 123456')).toBeVisible();
  await allowNotifications(admin);
  await press(member, 'Walk into Head Office');
  await expectNotices(admin, [/Demo Member entered Head Office/]);

  const before = await minutesShown(member);
  await letTenMinutesPass(member);
  await expectTenMinutesAfter(admin, before);
  await expectAccessible(page);
});

test('a phone opened in its own tab moves there with its data', async ({
  context,
  page,
  server,
}) => {
  const { member } = await openDemo(page, server);
  const opening = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Demo Member' }).click();
  const tab = await opening;
  await expectMonitoring(tab, 'Active');

  await button(member, 'Use it here').click();
  await expectMonitoring(member, 'Active');
  await expect(heading(tab, 'This phone is open in another tab')).toBeVisible();
  await tab.goto(`${server.url}/app/?phone=spare`);
  await expect(field(tab, 'Phone number')).toBeVisible();
});

test('long polls go round the cache, where two phones would wait for each other', async ({
  page,
  server,
}) => {
  const polling = page.waitForRequest(/messages\?wait=15/);
  await openDemo(page, server);
  expect((await polling).headers()['cache-control']).toBe('no-cache');
});
