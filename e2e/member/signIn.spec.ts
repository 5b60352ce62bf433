import { expect } from '@playwright/test';
import { button, field, heading } from '../console/steps';
import { enterCode, requestCode } from '../support/signIn';
import { test } from './steps';

test('a bad number or code is explained beside its field', async ({
  member,
  openPhone,
}) => {
  const phone = await openPhone();
  await requestCode(phone, '555 0100');
  await expect(field(phone, 'Phone number')).toHaveAccessibleDescription(
    /country code, such as/,
  );
  await requestCode(phone, member.phone.replace('+1', '00 1 '));
  await enterCode(phone, '654321');
  await expect(field(phone, 'Six-digit code')).toHaveAccessibleDescription(
    'That code is wrong or has expired.',
  );
  await enterCode(phone, '123 456');
  await expect(heading(phone, 'Permission setup')).toBeVisible();
});

test('an unreachable server gives a retry, and keeps what was typed', async ({
  server,
  member,
  openPhone,
}) => {
  const phone = await openPhone();
  async function failThenRetry(submit: () => Promise<void>) {
    await server.halt();
    await submit();
    await expect(phone.getByRole('alert')).toContainText('cannot be reached');
    await server.restart();
    await button(phone, 'Try again').click();
  }

  await field(phone, 'Phone number').waitFor();
  await failThenRetry(() => requestCode(phone, member.phone));
  await field(phone, 'Six-digit code').waitFor();
  await failThenRetry(() => enterCode(phone));
  await expect(heading(phone, 'Permission setup')).toBeVisible();
});

test('a member who signs in elsewhere is told why the first phone stopped', async ({
  member,
  phone,
  signIn,
}) => {
  await signIn(member.phone);
  await phone.reload();
  await expect(phone.getByRole('alert')).toContainText('on another phone');
  await expect(field(phone, 'Phone number')).toBeVisible();
});
