import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@geofence/contract';
import { expect } from '@playwright/test';
import {
  button,
  confirm,
  field,
  heading,
  openTab,
  rows,
} from '../console/steps';
import { test } from '../member/steps';
import { expectAccessible } from '../support/accessibility';
import { enterCode, requestCode } from '../support/signIn';

const FIRST_LOAD_LIMIT_BYTES = 450_000;

/** Restarts the server outside local mode, and signs in with the code from its SMS. */
async function signInForReal(server, page, phone: string) {
  const texts: string[] = [];
  await server.restart({
    local: false,
    movableClock: false,
    smsSender: { send: async (_to, text) => texts.push(text) },
  });
  await page.goto(server.url);
  await requestCode(page, phone);
  await expect.poll(() => texts).toHaveLength(1);
  await enterCode(page, texts[0].match(/\d{6}/)[0]);
}

const enter = (session, member) =>
  session.post('/events', {
    id: randomUUID(),
    geofenceId: member.geofenceIds[0],
    type: 'enter',
    occurredAt: new Date().toISOString(),
  });

test('outside local mode, a member gets their history and no simulator', async ({
  server,
  member,
  page,
}) => {
  await enter(await server.signIn(member.phone), member);
  await signInForReal(server, page, member.phone);
  await expect(heading(page, 'Monitoring needs the phone app')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`${server.url}/app/?phone=member`);
  await openTab(page, 'History');
  await expect(rows(page, 'event')).toHaveText([/Depot.*Enter/]);
  await expect(button(page, 'Controls')).toBeHidden();
});

test('an admin’s alert is a notice in the page, which opens history', async ({
  server,
  admin,
  member,
  page,
}) => {
  const memberPhone = await server.signIn(member.phone);
  await signInForReal(server, page, admin.user.phone);
  await rows(page, 'affiliation').waitFor();
  const bytes = await page.evaluate(() =>
    performance
      .getEntries()
      .reduce((sum, entry) => sum + (entry.encodedBodySize ?? 0), 0),
  );
  expect(bytes).toBeLessThan(FIRST_LOAD_LIMIT_BYTES);

  await enter(memberPhone, member);
  await page.getByRole('log').getByText('Member 1 entered Depot').click();
  await expect(button(page, 'Member: Member 1')).toBeVisible();
  await expect(rows(page, 'event')).toHaveCount(1);
});

test('two tabs keep one sign-in as its tokens rotate, and sign out together', async ({
  server,
  admin,
  member,
  context,
  page,
}) => {
  let aheadMs = 0;
  await server.restart({ clock: { now: () => Date.now() + aheadMs } });
  await signInForReal(server, page, admin.user.phone);
  await rows(page, 'affiliation').waitFor();
  const tabs = [page, await context.newPage()];
  await tabs[1].goto(server.url);

  for (const tab of [0, 0, 1, 0].map(index => tabs[index])) {
    aheadMs += 2 * HOUR_MS;
    await tab.bringToFront();
    await tab.reload();
    await openTab(tab, 'Members');
    await expect(rows(tab, 'member', member.displayName)).toBeVisible();
  }
  await openTab(tabs[1], 'Settings');
  await confirm(tabs[1], 'Sign out', 'Sign out');
  await expect(field(page, 'Phone number')).toBeVisible();
});
