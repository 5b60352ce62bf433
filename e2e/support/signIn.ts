import { expect } from '@playwright/test';
import { LOCAL_CODE } from '../../server/src/auth/routes';
import { button, field, type View } from '../console/steps';

export async function requestCode(view: View, phone: string) {
  await field(view, 'Phone number').fill(phone);
  await button(view, 'Send code').click();
}

export async function enterCode(view: View, code = LOCAL_CODE) {
  await field(view, 'Six-digit code').fill(code);
  await button(view, 'Sign in').click();
}

export async function signInAs(view: View, phone: string) {
  await requestCode(view, phone);
  await enterCode(view);
  await expect(field(view, 'Six-digit code')).toBeHidden();
}
