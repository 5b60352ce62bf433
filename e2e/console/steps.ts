import { expect, type FrameLocator, type Page } from '@playwright/test';

/** Where one person's app is shown: a page, or a phone's frame inside one. */
export type View = Page | FrameLocator;

type Tab = 'Home' | 'History' | 'Members' | 'Geofences' | 'Settings';

export const button = (view: View, name: string | RegExp) =>
  view.getByRole('button', { name, exact: true });

export const field = (view: View, name: string) =>
  view.getByRole('textbox', { name, exact: true });

export const heading = (view: View, name: string) =>
  view.getByRole('heading', { name, exact: true });

export const dialog = (view: View) => view.getByRole('dialog');

/** The cards of one kind on the screen in front. Tabs behind it keep theirs. */
export const rows = (
  view: View,
  kind: 'affiliation' | 'alert' | 'event' | 'geofence' | 'member',
  hasText?: string,
) => view.getByTestId(`${kind}-row`).filter({ visible: true, hasText });

export const openTab = (view: View, name: Tab) =>
  view.getByRole('tab', { name }).click();

export async function fill(view: View, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await field(view, name).fill(value);
  }
}

/** Saves an editor, and waits for it to close. */
export async function save(view: View) {
  await button(view, 'Save').click();
  await expect(button(view, 'Save')).toBeHidden();
}

/** Presses a button that asks first, and agrees. */
export async function confirm(view: View, label: string, answer: string) {
  await button(view, label).click();
  await dialog(view).getByRole('button', { name: answer, exact: true }).click();
  await expect(dialog(view)).toBeHidden();
}

/** Opens a filter chip's sheet, and picks the option that starts with this name. */
export async function choose(view: View, chip: string, option: string) {
  await button(view, new RegExp(`^${chip}: `)).click();
  await dialog(view).getByRole('radio', { name: option }).click();
  await expect(dialog(view)).toBeHidden();
}

/** Leaves the new affiliation's editor open. */
export async function addAffiliation(view: View, name: string) {
  await button(view, 'Add affiliation').click();
  await fill(view, { Name: name });
  await button(view, 'Save').click();
  await expect(heading(view, 'Edit affiliation')).toBeVisible();
}

export async function inviteAdmin(view: View, name: string, phone: string) {
  await button(view, 'Invite admin').click();
  await fill(view, { Name: name, 'Phone number': phone });
  await button(view, 'Invite').click();
  await expect(button(view, `Remove ${name}`)).toBeVisible();
}

/** Ticks or unticks geofences in the member editor. */
export async function toggleGeofences(view: View, names: string[]) {
  await button(view, /^Geofences/).click();
  for (const name of names) {
    await dialog(view).getByRole('checkbox', { name, exact: true }).click();
  }
  await button(view, 'Done').click();
}

interface NewMember {
  name: string;
  phone: string;
  geofences?: string[];
}

export async function addMember(view: View, member: NewMember) {
  await openTab(view, 'Members');
  await button(view, 'Add member').click();
  await fill(view, { Name: member.name, 'Phone number': member.phone });
  if (member.geofences) {
    await toggleGeofences(view, member.geofences);
  }
  await save(view);
}

export async function openMember(view: View, name: string) {
  await openTab(view, 'Members');
  await rows(view, 'member', name).click();
  await expect(field(view, 'Name')).toHaveValue(name);
}

export async function deleteMember(view: View, name: string) {
  await openMember(view, name);
  await confirm(view, 'Delete member', 'Delete');
  await expect(heading(view, 'Members')).toBeVisible();
}

export async function chooseDays(view: View, first: string, last: string) {
  await button(view, /^Dates: /).click();
  await fill(view, { 'First day': first, 'Last day': last });
  await button(view, 'Show these days').click();
}

/** Keeps scrolling a list to its end until `isDone` passes. */
export const scrollUntil = (view: View, list: string, isDone: () => unknown) =>
  expect(async () => {
    await view.getByTestId(list).evaluate(element => {
      element.scrollTop = element.scrollHeight;
    });
    await isDone();
  }).toPass({ intervals: [50] });
