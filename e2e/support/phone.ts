import { expect, type Locator, type Page } from '@playwright/test';
import { button, type View } from '../console/steps';

const bell = (view: View) => button(view, /^Notifications: /);

/** Uses the simulator's controls, opening and closing them where the window is narrow. */
async function withControls(
  view: View,
  act: (panel: Locator) => Promise<void>,
) {
  await expect(bell(view)).toBeVisible();
  const opener = button(view, 'Controls');
  const panel = view.getByRole('region', { name: 'Phone simulator' });
  if (!(await panel.isVisible())) {
    await opener.click();
  }
  await act(panel);
  if (await opener.isVisible()) {
    await opener.click();
  }
}

export const press = (view: View, name: string) =>
  withControls(view, panel => panel.getByRole('button', { name }).click());

export const setSwitch = (view: View, name: string, isOn: boolean) =>
  withControls(view, panel =>
    panel.getByRole('switch', { name, exact: true }).setChecked(isOn),
  );

export const setOnline = (view: View, isOn: boolean) =>
  setSwitch(view, 'Network', isOn);

export const tapMapCentre = (view: View) =>
  withControls(view, panel =>
    panel.getByRole('group', { name: 'Map of the geofences' }).click(),
  );

export async function restart(page: Page) {
  await button(page, 'Controls').click();
  await Promise.all([
    page.waitForEvent('load'),
    button(page, 'Restart the phone').click(),
  ]);
}

/** Returns once this phone's clock shows it. */
export const letTenMinutesPass = (view: View) =>
  withControls(view, async panel => {
    const before = await minutesShown(view);
    await panel.getByRole('button', { name: 'Let 10 minutes pass' }).click();
    await expectTenMinutesAfter(view, before);
  });

export async function minutesShown(view: View) {
  const [hours, minutes] = (await view.getByRole('timer').innerText()).split(
    ':',
  );
  return Number(hours) * 60 + Number(minutes);
}

export const expectTenMinutesAfter = (view: View, before: number) =>
  expect
    .poll(async () => ((await minutesShown(view)) - before + 1440) % 1440)
    .toBeGreaterThanOrEqual(10);

export const answerPrompt = (view: View, name: string) =>
  view
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();

export async function allowNotifications(view: View) {
  await button(view, 'Allow notifications').click();
  await answerPrompt(view, 'Allow');
}

const shade = (view: View) =>
  view.getByRole('region', { name: 'Notifications' });

/** Checks all of the phone's notifications, newest first. */
export async function expectNotices(view: View, texts: RegExp[]) {
  await bell(view).click();
  await expect(shade(view).getByTestId('notice')).toHaveText(texts);
  await bell(view).click();
}

export async function tapNotice(
  page: Page,
  text: string,
  { afterClosing = false } = {},
) {
  await bell(page).click();
  const notice = shade(page).getByRole('button', { name: text });
  await (afterClosing ? notice.waitFor() : notice.click());
  if (afterClosing) {
    await tapWhileClosed(page, text);
  }
}

/** Leaves the app, and stores the tap as the OS does for an app that is not running. */
async function tapWhileClosed(page: Page, text: string) {
  const app = new URL(page.url());
  await page.goto(`${app.origin}/health`);
  await page.evaluate(
    ([key, title]) => {
      const state = JSON.parse(localStorage[key]);
      const { target } = state.notices.find(one => one.title.includes(title));
      localStorage[key] = JSON.stringify({ ...state, unopenedTap: target });
    },
    [`geofence/phone/${app.searchParams.get('phone')}`, text],
  );
  await page.goto(app.href);
}
