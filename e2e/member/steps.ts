import { expect } from '@playwright/test';
import { button, type View } from '../console/steps';
import { test as base } from '../support/fixtures';
import { allowNotifications, answerPrompt } from '../support/phone';

export const expectMonitoring = (view: View, state: string) =>
  expect(view.getByLabel(`Monitoring: ${state}`)).toBeVisible();

export const expectQueued = (view: View, count: number) =>
  expect(view.getByLabel(`Queued: ${count}`)).toBeVisible();

export const expectSide = (view: View, side: string, fence = 'Depot') =>
  expect(
    view.getByTestId('fence-state').filter({ hasText: fence }),
  ).toContainText(side);

export async function answerStep(view: View, step: string, answer = 'Allow') {
  await button(view, step).click();
  await answerPrompt(view, answer);
}

export async function allowEverything(view: View) {
  await answerStep(view, 'Allow location');
  await answerStep(view, 'Allow in background');
  await allowNotifications(view);
  await expectMonitoring(view, 'Active');
}

export const test = base.extend({
  /** "Member 1" of the admin's affiliation, who is assigned the geofence "Depot". */
  async member({ server, admin }, provide) {
    const { id } = await server.createGeofence(admin);
    const given = { displayName: 'Member 1', geofenceIds: [id] };
    await provide(await server.createMember(admin, given));
  },

  /** That member's phone, outside the geofence, with every permission. */
  async phone({ member, signIn }, provide) {
    const page = await signIn(member.phone);
    await allowEverything(page);
    await expectSide(page, 'Outside');
    await provide(page);
  },
});
