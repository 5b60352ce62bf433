import { button, field, heading, openTab, rows } from '../console/steps';
import {
  answerPrompt,
  allowNotifications,
  letTenMinutesPass,
  press,
  setOnline,
  setSwitch,
} from '../support/phone';
import { enterCode, requestCode } from '../support/signIn';
import { answerStep, expectMonitoring, expectQueued } from './steps';

/** Walks a new member through every screen, and calls `visit` on each. */
export async function tourMemberScreens(
  phone,
  member,
  visit: (screen: string) => Promise<unknown>,
) {
  await field(phone, 'Phone number').waitFor();
  await visit('sign-in');
  await requestCode(phone, member.phone);
  await enterCode(phone, '000000');
  await phone.getByRole('alert').waitFor();
  await visit('refused code');
  await enterCode(phone);

  await heading(phone, 'Precise location').waitFor();
  await visit('permission step');
  await button(phone, 'Allow location').click();
  await visit('permission prompt');
  await answerPrompt(phone, 'Allow');
  await answerStep(phone, 'Allow in background', 'Don’t allow');
  await button(phone, 'Open settings').waitFor();
  await visit('refused permission');
  await button(phone, 'Continue').click();
  await allowNotifications(phone);
  await expectMonitoring(phone, 'Limited');
  await visit('limited status');

  await setSwitch(phone, 'Always allow location', true);
  await expectMonitoring(phone, 'Active');
  await setOnline(phone, false);
  await press(phone, 'Walk into Depot');
  await expectQueued(phone, 1);
  await visit('offline status');
  await letTenMinutesPass(phone);
  await setOnline(phone, true);
  await press(phone, 'Walk out of Depot');
  await expectQueued(phone, 0);
  await openTab(phone, 'History');
  await rows(phone, 'event', 'Exit').waitFor();
  await visit('own history');
}
